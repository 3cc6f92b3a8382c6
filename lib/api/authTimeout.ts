import { applyTimeout } from './timeout';

const AUTH_URL_PATTERN = /\/(identitytoolkit|securetoken)\.googleapis\.com\//;

const platformFetch = globalThis.fetch;

/**
 * Auth waits 60 s for a request on a phone, has no setting for that, and holds up every upload and listener meanwhile.
 * It calls the global `fetch`, and takes a rejection as a network error, after which it keeps its user.
 */
export function installAuthTimeout(): void {
  globalThis.fetch = (input, options) => {
    const response = platformFetch(input, options);
    return AUTH_URL_PATTERN.test(String(input)) ? applyTimeout(response) : response;
  };
}
