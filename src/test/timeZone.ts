import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the original changes the time zone.
const { env } = runInThisContext('process') as NodeJS.Process;

/** Sets the time zone until the end of the test. Every test starts in UTC. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}
