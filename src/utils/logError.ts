/** Logs the error's type only: its message can quote a name or a note, and device logs persist. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.name : typeof error}`);
}
