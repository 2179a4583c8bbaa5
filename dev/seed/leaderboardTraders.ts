import { zip } from 'es-toolkit';

import type { AccountPlan } from './accountPlans';
import type { Random } from './random';
import { STARTING_CATALOG } from '../../functions/scripts/bootstrap/startingCatalog';

/** Two traders per product, so that every leaderboard filter has a ranking. */
const COUNTRIES_BY_ALIAS = {
  AaravTrends: 'IN',
  AlpineSwing: 'CH',
  AmaraFX: 'NG',
  BalticBreakout: 'LT',
  CairoCandles: 'EG',
  CapeMomentum: 'ZA',
  DesertGold: 'AE',
  'Elif K.': 'TR',
  FjordTrader: 'NO',
  HanoiScalper: 'VN',
  'Inês Duarte': 'PT',
  JakartaPips: 'ID',
  KiwiCarry: 'NZ',
  KyotoRange: 'JP',
  LondonOpen: 'GB',
  MapleMacro: 'CA',
  'Mateo Ruiz': 'MX',
  NairobiNomad: 'KE',
  OneGoodTradePerDay: 'US',
  PampaSwing: 'AR',
  PatientPierre: 'FR',
  RheinRisk: 'DE',
  RioReversal: 'BR',
  SeoulSession: 'KR',
  'Sofia M.': 'IT',
  StraitsQuant: 'SG',
  SydneyClose: 'AU',
  TulipTicks: 'NL',
  VistulaVolume: 'PL',
  Zed: 'ES',
};

export function createLeaderboardTraders(
  random: Random,
): { alias: string; country: string; plan: AccountPlan }[] {
  const products = [...STARTING_CATALOG, ...STARTING_CATALOG];
  return zip(Object.entries(COUNTRIES_BY_ALIAS), products).map(([[alias, country], product]) => ({
    alias,
    country,
    plan: { product, phases: [{ weekdayCount: 3, gainBps: random.pickInteger(-120, 690) }] },
  }));
}
