import { collections } from '@dalguji/core/schema/index.js';

// Each rule turns a collection's changed rows into those that a user may have.
const all = rows => rows;
const his = (rows, user) => rows.filter(row => row.userId === user.id);
const himself = (rows, user) => rows.filter(row => row.id === user.id);
const withoutCost = rows => rows.map(row => ({ ...row, buyPrice: null }));
const hisRefusals = (rows, user) =>
  his(rows, user).filter(row => row.kind === 'refused');
const flagsAndHisRefusals = (rows, user) =>
  rows.filter(row => row.kind === 'flagged' || row.userId === user.id);

const everything = Object.fromEntries(
  Object.keys(collections).map(name => [name, all]),
);

const RULES = {
  owner: everything,
  office: { ...everything, workLogs: his, attention: flagsAndHisRefusals },
  // The rest of what a driver has is in driverView.js.
  driver: {
    business: all,
    users: himself,
    products: withoutCost,
    workLogs: his,
    attention: hisRefusals,
  },
};

/** The collections whose changes reach a user's phone by version. */
export const followedBy = user => Object.keys(RULES[user.role]);

/** Changed rows, by collection, cut down to what the user may see. */
export const visibleTo = (user, changes) =>
  Object.fromEntries(
    Object.entries(changes)
      .map(([name, rows]) => [name, RULES[user.role][name](rows, user)])
      .filter(([, rows]) => rows.length > 0),
  );
