import { createPhaseRecord, type PhaseScope } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getAccountCollection } from '../database/collections';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';

/** Creates the PhaseRecord and the command that provisions its MT5 login. */
export function startPhase(services: Services, batch: WriteBatch, scope: PhaseScope): void {
  const { userId, accountId, phase } = scope;
  batch.create(
    getAccountCollection(services.firestore, accountId, 'phaseRecords').doc(phase),
    createPhaseRecord(scope, services.clock.now()),
  );
  enqueueCommand(services, batch, {
    id: `provision_${accountId}_${phase}`,
    userId,
    command: { type: 'provision_account', accountId, phase },
  });
}
