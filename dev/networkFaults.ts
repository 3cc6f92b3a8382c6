/** Longer than the app waits for a response. */
const LATE_ARRIVAL_MS = 40_000;

export const NETWORK_FAULTS = ['droppedRequest', 'lostResponse', 'timeout', 'lateArrival'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Sends a request over a link that has `fault`; a null `fault` sends it normally. */
export async function sendWithFault<T>(fault: NetworkFault | null, sendRequest: () => Promise<T>): Promise<T> {
  if (fault === 'droppedRequest') throw new Error('injected fault: droppedRequest');
  if (fault === 'timeout') return new Promise(() => {});
  if (fault === 'lateArrival') await new Promise((resolve) => setTimeout(resolve, LATE_ARRIVAL_MS));

  const response = await sendRequest();
  if (fault === 'lostResponse') throw new Error('injected fault: lostResponse');
  return response;
}
