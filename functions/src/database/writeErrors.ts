import { GrpcStatus } from 'firebase-admin/firestore';

function hasStatus(error: unknown, statuses: unknown[]): boolean {
  return (
    typeof error === 'object' && error !== null && 'code' in error && statuses.includes(error.code)
  );
}

/** Another writer changed, created or deleted a document after it was read. */
export function isWriteConflict(error: unknown): boolean {
  return hasStatus(error, [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ]);
}

/** Firestore refuses the content, for example a request above its size limit. */
export function isInvalidWrite(error: unknown): boolean {
  return hasStatus(error, [GrpcStatus.INVALID_ARGUMENT]);
}
