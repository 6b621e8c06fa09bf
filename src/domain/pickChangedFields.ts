/** Returns the entries of `values` that differ from `original`, so a save overwrites nothing else. */
export function pickChangedFields<Values extends object>(
  original: NoInfer<Partial<Values>>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
