/** Reports a failure that the user cannot act on and that loses no data, such as a failed cache write. */
export function logError(error: unknown): void {
  console.warn(error);
}
