async function byRoad(source, rows) {
  const roads = new Map();
  for await (const row of rows) {
    if (!roads.has(row.road)) {
      roads.set(row.road, []);
    }
    roads.get(row.road).push({ ...row, source });
  }
  return roads;
}

/** The server's address book with no database behind it. */
export function createMemoryAddressBook() {
  const sources = new Map();
  const find = (kind, roads) =>
    [...sources.values()].flatMap(entries =>
      [...new Set(roads)].flatMap(road => entries[kind].get(road) ?? []),
    );

  return {
    lookUp: async roads => ({
      buildings: find('buildings', roads),
      lines: find('lines', roads),
    }),

    async replace(source, { buildings, lines = [] }) {
      sources.set(source, {
        buildings: await byRoad(source, buildings),
        lines: await byRoad(source, lines),
      });
    },
  };
}
