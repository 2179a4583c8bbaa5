import type { ErrorEvent } from '@sentry/react-native';

const EMAIL_PATTERN = /\S+@\S+/g;
/** Matches user ids, sign-in codes, MT5 logins, IBANs and wallet addresses. */
const IDENTIFIER_PATTERN = /[\w-]{28,}|\w*\d{6,}\w*/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(EMAIL_PATTERN, '[email]').replace(IDENTIFIER_PATTERN, '[id]');
}

/** Keeps the stack traces and the device model; drops or redacts what can identify a trader. */
export function removePersonalData(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    contexts: { ...event.contexts, device: { ...event.contexts?.device, name: undefined } },
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
