/** Knows every field whose typed text has not reached its store yet. */
export interface PendingEdits {
  /** Returns the function that unregisters `flush`. */
  register(flush: () => void): () => void;
  /** Hands all typed text to the stores at once. */
  flushAll(): void;
}

export function createPendingEdits(): PendingEdits {
  const flushers = new Set<() => void>();
  return {
    register(flush) {
      flushers.add(flush);
      return () => flushers.delete(flush);
    },
    flushAll: () => flushers.forEach((flush) => flush()),
  };
}
