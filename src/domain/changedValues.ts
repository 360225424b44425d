/** Returns the entries of `values` that are defined and differ from `original`. */
export function pickChangedValues<Values extends object>(
  original: Values,
  values: Partial<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
