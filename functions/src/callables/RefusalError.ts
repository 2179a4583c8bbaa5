import type { CallableErrorCode } from '@phasecrest/domain';

/** An expected denial. The client shows its own text for `code`; `message` is for developers. */
export class RefusalError extends Error {
  constructor(
    readonly code: CallableErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RefusalError';
  }
}
