/**
 * A Firestore transaction must finish its reads before its first write. A helper that needs both is named
 * `prepare…`: it reads and validates, then returns its writes for the caller to apply after the last read.
 */
export type DeferredWrite = () => void;
