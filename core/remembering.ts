/** Works once for each key, such as the few hundred names that thousands of charms share. */
export function remembering<Result, Key = string>(work: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(key)));
    return result;
  };
}
