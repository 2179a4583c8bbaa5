import { expect, test } from 'vitest';

import { createBreachEquitySeries, getBreachPointsQuery } from './equityHistory';
import type { BreachEvidence } from '../accounts/history';
import type { EquityPoint } from '../equity/equityPoint';
import { createBreachEvidence, MAX_DRAWDOWN_EVIDENCE } from '../testing/breachFixtures';
import { createServerTime } from '../testing/feedFixtures';

const PHASE_STARTED_AT = Date.parse(createServerTime(1));

function createPoint(serverTime: string, equityCents: number): EquityPoint {
  const at = Date.parse(serverTime);
  return { resolution: 'm5', at, equityCents, lowAt: at, lowEquityCents: equityCents };
}

function createSeries(evidence: BreachEvidence) {
  return createBreachEquitySeries({
    evidence,
    latestPoints: [
      createPoint(createServerTime(10, '09:00:00'), 980_000),
      createPoint(createServerTime(9), 1_010_000),
      createPoint(createServerTime(8), 1_020_000),
    ],
    phaseStartedAt: PHASE_STARTED_AT,
    startBalanceCents: 1_000_000,
  });
}

test('the series ends at the breach', () => {
  const evidence = createBreachEvidence();

  expect(createSeries(evidence).at(-1)).toEqual({ at: evidence.breachedAt, equityCents: 949_000 });
});

test('a daily loss series starts 15 minutes before that day’s first change', () => {
  expect(createSeries(createBreachEvidence())[0]).toEqual({
    at: Date.parse(createServerTime(10, '08:45:00')),
    equityCents: 1_010_000,
  });
});

test('a max drawdown series includes the earlier days of the phase', () => {
  expect(createSeries(MAX_DRAWDOWN_EVIDENCE)[0]).toEqual({
    at: Date.parse(createServerTime(8, '11:45:00')),
    equityCents: 1_000_000,
  });
});

test('the query selects the phase’s points up to the breach, newest first', () => {
  const breach = { ...createBreachEvidence(), phase: 'phase2' };

  expect(getBreachPointsQuery(breach, PHASE_STARTED_AT)).toMatchObject({
    filters: [
      ['phase', '==', 'phase2'],
      ['resolution', '==', 'm5'],
      ['at', '<=', breach.breachedAt],
    ],
    order: ['at', 'desc'],
  });
});
