/** An update carries only what differs, so that another phone's edits to other fields survive. */
export function changedFields<Fields extends object>(
  row: { [Name in keyof Fields]?: unknown },
  fields: Fields,
): Partial<Fields> {
  const differs = ([name, value]: [string, unknown]) =>
    JSON.stringify(value === '' ? null : value) !== JSON.stringify(row[name as keyof Fields]);
  return Object.fromEntries(Object.entries(fields).filter(differs)) as Partial<Fields>;
}
