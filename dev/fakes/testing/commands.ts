export const CREATE_ACCOUNT_COMMAND = {
  idempotencyKey: 'provision-1',
  phase: 'phase1',
  balanceCents: 1_000_000,
  password: 'Master#123',
  investorPassword: 'Investor#123',
};
