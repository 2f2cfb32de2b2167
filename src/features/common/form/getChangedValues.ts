export type FormValues = Record<string, unknown>;

/** Null, undefined and the empty string are the same empty field. */
export function getChangedValues(initialValues: FormValues, values: FormValues): FormValues {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value ?? '') !== JSON.stringify(initialValues[name] ?? ''),
  );
  // JSON drops undefined, which would lose the clearing of a field from a draft.
  return Object.fromEntries(changedEntries.map(([name, value]) => [name, value ?? null]));
}
