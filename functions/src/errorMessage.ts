const MAX_MESSAGE_LENGTH = 500;

/** Returns a thrown value's message, cut to a length that suits a stored document. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).slice(0, MAX_MESSAGE_LENGTH);
}
