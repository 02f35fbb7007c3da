/** Has a browser ask before the page is reloaded or closed, until the result is called. Phones have no such event. */
export function warnBeforeUnload(): () => void {
  const ask = (event: Event) => event.preventDefault();
  globalThis.addEventListener?.('beforeunload', ask);
  return () => globalThis.removeEventListener?.('beforeunload', ask);
}
