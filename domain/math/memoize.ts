/** Caches the result of the pure function `compute` for each argument. */
export function memoizeByNumber<Result>(compute: (key: number) => Result): (key: number) => Result {
  const entries = new Map<number, { result: Result }>();
  return (key) => {
    const entry = entries.get(key) ?? { result: compute(key) };
    entries.set(key, entry);
    return entry.result;
  };
}
