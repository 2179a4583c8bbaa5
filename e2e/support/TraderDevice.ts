import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  type Firestore,
} from 'firebase/firestore/lite';

import { DEV_PROJECT_ID, LOOPBACK_HOST, PORTS } from '../../dev/addresses';
import type { TestUser } from '../../dev/fixtures/users';
import { registerDevice } from '../../tests/support/pushFixtures';
import type { StackContext } from '../../tests/support/stackContext';

/** What reaches a trader's phone: the documents that the rules let it read, and its pushes. */
export class TraderDevice {
  private constructor(
    private readonly stack: StackContext,
    private readonly firestore: Firestore,
    private readonly pushToken: string,
  ) {}

  static async connect(stack: StackContext, trader: TestUser) {
    const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID()));
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, {
      mockUserToken: { sub: trader.id, email_verified: true },
    });
    const { token } = await registerDevice(stack, trader);
    return new TraderDevice(stack, firestore, token);
  }

  async readDocument(path: string) {
    return (await getDoc(doc(this.firestore, path))).data();
  }

  async listPushTitles() {
    return (await this.stack.inbox.listPushes(this.pushToken)).map(({ title }) => title);
  }
}
