/** Caches the results of `compute`. A file repeats the same names and dates in many rows. */
export function memoize<Value>(compute: (text: string) => Value): (text: string) => Value {
  const valuesByText = new Map<string, Value>();
  return text => {
    if (!valuesByText.has(text)) valuesByText.set(text, compute(text));
    return valuesByText.get(text) as Value;
  };
}
