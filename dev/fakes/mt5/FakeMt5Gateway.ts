import { FakeMt5Account } from './FakeMt5Account';
import { FeedPlayer } from './FeedPlayer';
import type {
  AdjustBalanceCommand,
  AdjustBalanceResult,
  CreateAccountCommand,
  RecordRequest,
} from '../../../functions/src/adapters/mt5Gateway';
import type { Clock } from '../../../functions/src/services';
import { FaultQueue } from '../FaultQueue';

const FIRST_LOGIN = 5_100_001;
const SERVER_NAME = 'Phasecrest-Demo';
const EXECUTED = { status: 'executed' } as const;

type LoginCommand = Pick<AdjustBalanceCommand, 'idempotencyKey' | 'login'>;

/** `full_history` ignores the cursor, and `omitted` returns no record for the login. */
export type FeedMode = 'incremental' | 'full_history' | 'omitted';

/** An in-memory implementation of docs/mt5-gateway.md. */
export class FakeMt5Gateway {
  readonly faults = new FaultQueue();
  readonly feedPlayer: FeedPlayer;
  readonly feedModesByLogin = new Map<string, FeedMode>();
  /** The next read of a login returns these records instead of the ledger's. */
  readonly rawRecordsByLogin = new Map<string, unknown[]>();
  readonly accountsByLogin = new Map<string, FakeMt5Account>();
  private readonly resultsByKey = new Map<string, unknown>();

  constructor(private readonly clock: Clock) {
    this.feedPlayer = new FeedPlayer(clock);
  }

  readonly operations = {
    readRecords: ({ requests }: { requests: RecordRequest[] }) => ({
      records: requests.flatMap((request) => this.readLogin(request)),
    }),

    createAccount: (command: CreateAccountCommand) =>
      this.executeOnce('createAccount', command, () => {
        const login = String(FIRST_LOGIN + this.accountsByLogin.size);
        const account = new FakeMt5Account(login, command, this.clock);
        this.accountsByLogin.set(login, account);
        this.feedPlayer.startAutoplay(account);
        return { login, server: SERVER_NAME };
      }),

    setTradingEnabled: (command: LoginCommand & { isEnabled: boolean }) =>
      this.executeOnce('setTradingEnabled', command, () => {
        const account = this.getAccount(command.login);
        account.isTradingEnabled = command.isEnabled && !account.isClosed;
        if (!account.isTradingEnabled) this.feedPlayer.stopFeed(command.login);
        return EXECUTED;
      }),

    closePositions: (command: LoginCommand) =>
      this.executeOnce('closePositions', command, () => {
        this.getIdleAccount(command.login).closeAllTrades();
        return EXECUTED;
      }),

    adjustBalance: (command: AdjustBalanceCommand) =>
      this.executeOnce('adjustBalance', command, () => this.adjustBalance(command)),

    closeAccount: (command: LoginCommand) =>
      this.executeOnce('closeAccount', command, () => {
        const account = this.getIdleAccount(command.login);
        account.closeAllTrades();
        account.isTradingEnabled = false;
        account.isClosed = true;
        return EXECUTED;
      }),
  };

  getAccount(login: string): FakeMt5Account {
    const account = this.accountsByLogin.get(login);
    if (account === undefined) throw new Error(`Login ${login} does not exist`);
    return account;
  }

  /** Stops the login's feed first, so that only the caller changes the account. */
  getIdleAccount(login: string): FakeMt5Account {
    this.feedPlayer.stopFeed(login);
    return this.getAccount(login);
  }

  private readLogin({ login, cursor }: RecordRequest): unknown[] {
    const rawRecords = this.rawRecordsByLogin.get(login);
    this.rawRecordsByLogin.delete(login);
    if (rawRecords !== undefined) return rawRecords;

    const account = this.accountsByLogin.get(login);
    const mode = this.feedModesByLogin.get(login);
    if (account === undefined || mode === 'omitted') return [];
    this.feedPlayer.applyDueRecords(account);
    return [account.createRecord(mode === 'full_history' ? null : cursor)];
  }

  private adjustBalance(command: AdjustBalanceCommand): AdjustBalanceResult {
    const account = this.getAccount(command.login);
    if (command.minBalanceCents !== null) {
      if (account.openTrades.length > 0) return { status: 'refused', reason: 'open_positions' };
      if (account.balanceCents + command.amountCents < command.minBalanceCents)
        return { status: 'refused', reason: 'insufficient_balance' };
    }
    account.addBalanceOperation(command.idempotencyKey, command.amountCents);
    return EXECUTED;
  }

  private executeOnce<Result>(
    operation: string,
    { idempotencyKey }: { idempotencyKey: string },
    executeCommand: () => Result,
  ): Result {
    const key = `${operation}:${idempotencyKey}`;
    if (!this.resultsByKey.has(key)) this.resultsByKey.set(key, executeCommand());
    return this.resultsByKey.get(key) as Result;
  }
}
