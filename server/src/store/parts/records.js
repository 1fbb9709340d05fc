const renameKeys = rename => object =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [rename(key), value]),
  );

/** `{expiresAt}` as `{expires_at}`. */
export const toColumns = renameKeys(name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

/** `{expires_at}` as `{expiresAt}`. */
export const toRecord = renameKeys(name =>
  name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase()),
);

export async function firstRecord(query) {
  const [row] = await query;
  return row ? toRecord(row) : null;
}
