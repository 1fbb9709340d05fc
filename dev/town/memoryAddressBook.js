async function groupedBy(field, source, rows) {
  const groups = new Map();
  for await (const row of rows) {
    if (!groups.has(row[field])) {
      groups.set(row[field], []);
    }
    groups.get(row[field]).push({ ...row, source });
  }
  return groups;
}

/** The server's address book with no database behind it. */
export function createMemoryAddressBook() {
  const sources = new Map();
  const find = (kind, names) =>
    [...sources.values()].flatMap(entries =>
      [...new Set(names)].flatMap(name => entries[kind].get(name) ?? []),
    );

  return {
    lookUp: async roads => ({
      buildings: find('buildings', roads),
      lines: find('lines', roads),
    }),

    spotsIn: async neighbourhoods => find('spots', neighbourhoods),

    async replace(source, { buildings, lines = [], spots = [] }) {
      sources.set(source, {
        buildings: await groupedBy('road', source, buildings),
        lines: await groupedBy('road', source, lines),
        spots: await groupedBy('neighbourhood', source, spots),
      });
    },
  };
}
