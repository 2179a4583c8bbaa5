import { HOUR_MS, MINUTE_MS } from '@phasecrest/domain';

import { refreshIdToken } from './refreshIdToken';
import { getCurrentTime, useClockStore } from '../../stores/clockStore';

const ISSUED_AT = Date.parse('2027-03-01T12:00:00Z');

function createUser(roundTripMs = 0) {
  return {
    async getIdTokenResult() {
      jest.advanceTimersByTime(roundTripMs);
      return { issuedAtTime: new Date(ISSUED_AT).toUTCString() };
    },
  };
}

afterEach(() => {
  jest.useRealTimers();
  useClockStore.setState(useClockStore.getInitialState());
});

it.each([
  ['fast', 5 * MINUTE_MS],
  ['slow', -5 * MINUTE_MS],
])('corrects a %s device clock', async (_description, clockErrorMs) => {
  jest.useFakeTimers({ now: ISSUED_AT + clockErrorMs });

  await refreshIdToken(createUser());

  expect(getCurrentTime()).toBe(ISSUED_AT);
});

it('takes no offset from a request that was suspended for an hour', async () => {
  jest.useFakeTimers({ now: ISSUED_AT - HOUR_MS });

  await refreshIdToken(createUser(HOUR_MS));

  expect(useClockStore.getState().offsetMs).toBe(0);
});
