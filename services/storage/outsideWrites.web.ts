/** Tells of each value that another window of the app writes. Returns a function that stops it. */
export function watchOutsideWrites(onWritten: (key: string, text: string) => void): () => void {
  const listener = ({ key }: StorageEvent) => {
    // The event's own value may already be out of date.
    const text = key === null ? null : localStorage.getItem(key);
    if (key !== null && text !== null) onWritten(key, text);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
