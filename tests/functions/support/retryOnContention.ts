const MAX_ATTEMPT_COUNT = 3;
const CONTENTION_PATTERN = /ABORTED|Transaction is invalid or closed/;

/**
 * Repeats a request whose transaction ran out of attempts, as the upload queue does. On a slow machine that happens to
 * some of the concurrent requests for one document. `sendRequest` must use one `requestId` for every attempt.
 */
export async function retryOnContention<TResult>(sendRequest: () => Promise<TResult>): Promise<TResult> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !CONTENTION_PATTERN.test(error.message)) throw error;
    }
  }
}
