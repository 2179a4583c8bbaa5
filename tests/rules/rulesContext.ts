import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createCountedDocument } from './countedWrites';
import { LOOPBACK_HOST, PORTS } from '../../dev/addresses';

/** Each signed-in role is also its user id. */
export const ROLES = ['signedOut', 'owner', 'otherTrader', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export function createProfile(userId: string, overrides: object = {}) {
  return {
    id: userId,
    email: `${userId}@example.test`,
    alias: 'PipHunter',
    aliasSearchKey: 'piphunter',
    country: 'PT',
    isAdultConfirmed: true,
    showOnLeaderboard: false,
    mutedNotificationTypes: [],
    createdAt: Date.now(),
    deletionRequestedAt: null,
    ...overrides,
  };
}

/** Registers hooks that give each test a database with two traders and one operator. */
export function createRulesContext() {
  let environment: RulesTestEnvironment;

  function seedDocuments(documentsByPath: Record<string, object>) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      Object.entries(documentsByPath).forEach(([path, data]) =>
        batch.set(firestore.doc(path), data),
      );
      await batch.commit();
    });
  }

  function getFirestore(role: Role | 'newUser', isVerified = true) {
    const claims = { email: `${role}@example.test`, email_verified: isVerified };
    return (
      role === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role, claims)
    ).firestore();
  }

  function getCountedDocument(role: Role, path: string, isVerified = true) {
    return createCountedDocument(getFirestore(role, isVerified), role, path);
  }

  function requestOwnerDeletion() {
    return seedDocuments({
      'users/owner': createProfile('owner', { deletionRequestedAt: Date.now() }),
    });
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments({
      'users/owner': createProfile('owner'),
      'users/otherTrader': createProfile('otherTrader'),
      'users/operator': createProfile('operator'),
      'operators/operator': {},
    });
  });
  afterAll(() => environment.cleanup());

  return { seedDocuments, getFirestore, getCountedDocument, requestOwnerDeletion };
}
