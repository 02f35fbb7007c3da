/** Works once for each text. Thousands of charms share a few hundred names and slot patterns. */
export function remembering<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text)!;
  };
}
