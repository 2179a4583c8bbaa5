import type { EpochMs } from '@phasecrest/domain';

import type { Clock } from '../functions/src/services';

/** Returns the system time until `setTime` or `advanceTime` fixes it at a value. */
export class SettableClock implements Clock {
  constructor(private fixedTime: EpochMs | null = null) {}

  now(): EpochMs {
    return this.fixedTime ?? Date.now();
  }

  setTime(time: EpochMs): void {
    this.fixedTime = time;
  }

  advanceTime(durationMs: number): void {
    this.setTime(this.now() + durationMs);
  }

  restoreSystemTime(): void {
    this.fixedTime = null;
  }
}
