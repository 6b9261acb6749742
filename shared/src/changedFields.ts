/** Returns the fields of `next` whose JSON differs from the same field of `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: NoInfer<Partial<Fields>>,
  next: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(next).filter(
    ([fieldName, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(previous[fieldName as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
