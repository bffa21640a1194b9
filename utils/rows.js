/** Caches `derive` for each collection. Collections are replaced, never changed in place. */
export function perCollection(derive) {
  const results = new WeakMap();
  return (rows) => {
    if (!results.has(rows)) results.set(rows, derive(rows));
    return results.get(rows);
  };
}

export const byId = perCollection((rows) => {
  const index = new Map();
  for (const row of rows) index.set(row.id, row);
  return index;
});

export function patchRow(rows, id, fields) {
  return rows.map((row) => (row.id === id ? { ...row, ...fields } : row));
}

export function upsertRow(rows, row) {
  return rows.some(({ id }) => id === row.id) ? patchRow(rows, row.id, row) : [...rows, row];
}

/** Ten characters keep the largest schedule lists within one stored value. */
export function newId(random) {
  return Math.floor(random() * 36 ** 10)
    .toString(36)
    .padStart(10, "0");
}
