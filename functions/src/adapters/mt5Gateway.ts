export interface RecordRequest {
  login: string;
  cursor: string | null;
}

/** Repeating a command with the same `idempotencyKey` returns the first result and changes nothing. */
interface LoginCommand {
  idempotencyKey: string;
  login: string;
}

export interface CreateAccountCommand {
  idempotencyKey: string;
  phase: string;
  balanceCents: number;
  password: string;
  investorPassword: string;
}

export interface AdjustBalanceCommand extends LoginCommand {
  /** Negative for a debit. The feed lists the operation under the `idempotencyKey`. */
  amountCents: number;
  /** For a debit: refuse it if a position is open or the resulting balance would be lower. */
  minBalanceCents: number | null;
}

export type AdjustBalanceResult =
  { status: 'executed' } | { status: 'refused'; reason: 'open_positions' | 'insufficient_balance' };

/** The firm's service in front of its MT5 Manager API. A method throws if the outcome is unknown. */
export interface Mt5Gateway {
  /** Returns unvalidated records, so that one invalid record cannot fail the others. */
  readRecords(requests: RecordRequest[]): Promise<unknown[]>;
  createAccount(command: CreateAccountCommand): Promise<{ login: string; server: string }>;
  setTradingEnabled(command: LoginCommand & { isEnabled: boolean }): Promise<void>;
  closePositions(command: LoginCommand): Promise<void>;
  adjustBalance(command: AdjustBalanceCommand): Promise<AdjustBalanceResult>;
  closeAccount(command: LoginCommand): Promise<void>;
}
