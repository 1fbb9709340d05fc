import { documentNumber } from '../../server/src/store/documentNumber.js';
import { createMemoryStore, emptyTables } from '../memoryStore.js';

const copyOfTables = tables =>
  Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, new Map(rows)]),
  );

function numbering(counters) {
  const countOf = (series, day) => counters.get(series + day)?.count ?? 0;
  const raise = ({ series, day, count }) =>
    counters.set(series + day, {
      series,
      day,
      count: Math.max(count, countOf(series, day)),
    });

  return {
    async nextNumber(series, day) {
      raise({ series, day, count: countOf(series, day) + 1 });
      return documentNumber(day, countOf(series, day));
    },
    counters: async () =>
      [...counters.keys()].sort().map(key => counters.get(key)),
    raiseCounters: async given => given.forEach(raise),
  };
}

function changesSince({ tables, versions }, since, { collections, limit }) {
  const page = collections
    .flatMap(collection =>
      [...versions[collection]].map(([id, version]) => ({
        collection,
        id,
        version,
      })),
    )
    .filter(({ version }) => version > since)
    .sort((a, b) => a.version - b.version)
    .slice(0, limit);
  const changes = {};
  for (const { collection, id } of page) {
    changes[collection] ??= [];
    changes[collection].push({ ...tables[collection].get(id) });
  }
  const lastVersion = page.at(-1)?.version ?? since;
  return { changes, count: page.length, lastVersion };
}

/** The memory form of server/src/store/business.js. */
export function createMemoryBusiness({
  id,
  epoch = 1,
  version = 0,
  tables = emptyTables(),
  versions = emptyTables(),
  counters = new Map(),
  outcomes = new Map(),
}) {
  const onWrite = (collection, rowId) =>
    versions[collection].set(rowId, (business.version += 1));

  const business = {
    id,
    epoch,
    version,
    store: createMemoryStore({ tables, onWrite }),
    ...numbering(counters),

    outcomeOf: async rowId => outcomes.get(rowId) ?? null,

    async recordOutcome(outcome) {
      outcomes.set(outcome.id, outcome);
    },

    changesSince: async (since, options) =>
      changesSince({ tables, versions }, since, options),

    async startEpoch() {
      for (const name of Object.keys(tables).filter(key => key !== 'users')) {
        tables[name].clear();
        versions[name].clear();
      }
      business.epoch += 1;
    },

    /** A transaction works on a copy, which replaces this one if it succeeds. */
    copy: () =>
      createMemoryBusiness({
        id,
        epoch: business.epoch,
        version: business.version,
        tables: copyOfTables(tables),
        versions: copyOfTables(versions),
        counters: new Map(counters),
        outcomes: new Map(outcomes),
      }),
  };
  return business;
}
