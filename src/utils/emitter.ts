export function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit(payload: Payload): void {
      listeners.forEach(listener => listener(payload));
    },
    /** Returns the function that unsubscribes. */
    subscribe(listener: (payload: Payload) => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
