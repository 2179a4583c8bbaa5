import type { EpochMs } from '@phasecrest/domain';
import { create } from 'zustand';

/** `offsetMs` is the server's clock minus the device's. */
export const useClockStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

/** Returns the time on the server's clock, which every stored timestamp refers to. */
export function getCurrentTime(): EpochMs {
  return Date.now() + useClockStore.getState().offsetMs;
}
