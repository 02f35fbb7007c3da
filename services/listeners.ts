export function createListeners<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    /** Returns a function that stops listening. */
    add(listener: (event: Event) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell(event: Event): void {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
