import type { TradingAccount } from '../accounts/account';
import type {
  BalanceOperationDocument,
  Breach,
  EquityPointDocument,
  PhaseRecord,
  TradeDocument,
} from '../accounts/history';
import type { ChallengeProduct } from '../catalog/product';
import type { PublishedDocument } from '../documents/document';
import type { ShardHeartbeat } from '../feed/freshness';
import type { UserNotification } from '../notifications/notification';
import type { OutboxEntry } from '../operations/outboxEntry';
import type { AuditEntry, Operator, SyncError } from '../operations/records';
import type { Order } from '../orders/order';
import type { ExchangeRate, Payout, PayoutMethod } from '../payouts/payout';
import type { Ticket, TicketAttachment } from '../support/ticket';
import type { UserProfile } from '../users/profile';

/** The document type of each root collection that a client can read. */
export interface CollectionTypes {
  accounts: TradingAccount;
  auditLog: AuditEntry;
  documents: PublishedDocument;
  exchangeRates: ExchangeRate;
  notifications: UserNotification;
  operators: Operator;
  orders: Order;
  outbox: OutboxEntry;
  payoutMethods: PayoutMethod;
  payouts: Payout;
  products: ChallengeProduct;
  syncErrors: SyncError;
  syncShards: ShardHeartbeat;
  ticketAttachments: TicketAttachment;
  tickets: Ticket;
  users: UserProfile;
}

/** The document type of each collection below `accounts/{accountId}`. */
export interface AccountCollectionTypes {
  balanceOperations: BalanceOperationDocument;
  breaches: Breach;
  equityPoints: EquityPointDocument;
  phaseRecords: PhaseRecord;
  trades: TradeDocument;
}
