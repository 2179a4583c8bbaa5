import { SECOND_MS } from '@phasecrest/domain';
import type { User } from 'firebase/auth';

import { useClockStore } from '../../stores/clockStore';

/** The round trip bounds the offset's error. It is long if the app is suspended during the request. */
const MAX_ROUND_TRIP_MS = 10 * SECOND_MS;

/**
 * Fetches a new ID token and sets the clock offset from its issue time. A sync heartbeat cannot
 * supply the offset, because a delayed feed would look like a fast device clock.
 */
export async function refreshIdToken(user: User): Promise<void> {
  const requestedAt = Date.now();
  const { issuedAtTime } = await user.getIdTokenResult(true);
  if (Date.now() - requestedAt > MAX_ROUND_TRIP_MS) return;
  useClockStore.setState({ offsetMs: Date.parse(issuedAtTime) - requestedAt });
}
