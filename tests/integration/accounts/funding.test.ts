import { expect } from 'vitest';

import { listMt5Accounts } from './accountHelpers';
import { test } from '../../support/integrationTest';
import { listAccountDocuments } from '../../support/storedDocuments';

test.for([
  ['two_step', 2],
  ['one_step', 1],
  ['instant', 0],
] as const)(
  'an account of type %s is funded after %i passed phases',
  async ([type, phaseCount], { testContext }) => {
    const { id } = await testContext.createAccount({ type });
    for (let index = 0; index < phaseCount; index += 1) await testContext.passPhase(id);

    expect(await testContext.getAccount(id)).toMatchObject({
      status: 'active',
      phase: 'funded',
      balanceCents: 1_000_000,
      fundedAt: testContext.clock.now(),
    });
  },
);

test('each phase of a 2-step account records its own login', async ({ testContext }) => {
  const { id } = await testContext.createAccount({ phase: 'funded' });

  const [phaseOneLogin, phaseTwoLogin, fundedLogin] = await testContext.mt5.listLogins();
  expect(await listAccountDocuments(testContext, id, 'phaseRecords')).toMatchObject([
    { phase: 'funded', result: 'in_progress', login: fundedLogin },
    { phase: 'phase1', result: 'passed', login: phaseOneLogin },
    { phase: 'phase2', result: 'passed', login: phaseTwoLogin },
  ]);
});

test('only the funded login of a 2-step account can still trade', async ({ testContext }) => {
  await testContext.createAccount({ phase: 'funded' });

  expect(await listMt5Accounts(testContext)).toMatchObject([
    { phase: 'phase1', isTradingEnabled: false },
    { phase: 'phase2', isTradingEnabled: false },
    { phase: 'funded', isTradingEnabled: true },
  ]);
});
