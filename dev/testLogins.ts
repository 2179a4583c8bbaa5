export const TEST_PASSWORD = 'phasecrest-dev';

export const TEST_LOGINS = {
  newTrader: { email: 'new@phasecrest.test', description: 'Trader without accounts' },
  trader: {
    email: 'trader@phasecrest.test',
    description: 'Trader with Phase 1, Phase 2, Funded and Failed accounts',
  },
  operator: { email: 'operator@phasecrest.test', description: 'Operator, for the console' },
} as const;
