import type { Clock } from '../../src/adapters/clock';

export interface FakeClock extends Clock {
  /** Moves the clock to `time`, from where it keeps running. */
  setTime: (time: string | number | Date) => void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
