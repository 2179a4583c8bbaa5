import type { OutboxCommand } from '@phasecrest/domain';

import type { Services } from '../services';

export type CommandOf<Type extends OutboxCommand['type']> = Extract<OutboxCommand, { type: Type }>;

/** `skipped`: the current state made the command obsolete. */
export type CommandOutcome = 'completed' | 'skipped';

/**
 * A handler throws to request a retry. It can run more than once, also concurrently, so it must be
 * idempotent; `entryId` is stable across attempts and serves as an idempotency key.
 */
export type CommandHandler<Command extends OutboxCommand> = (
  services: Services,
  command: Command,
  entryId: string,
) => Promise<CommandOutcome>;

export type CommandHandlers = { [Type in OutboxCommand['type']]: CommandHandler<CommandOf<Type>> };
