import { collections } from '../schema/index.js';

function mergeById(names, patches) {
  const merged = new Map();
  for (const patch of patches) {
    const row = merged.get(patch.id) ?? { id: patch.id };
    for (const name of names) {
      if (patch[name] !== undefined) {
        row[name] = patch[name];
      }
    }
    merged.set(patch.id, row);
  }
  return merged.values();
}

/**
 * The patches of `store.update` in groups of {fields, rows} that set the same
 * fields, so that each group is one statement. Patches of one id become one, in
 * which the later wins. A field that is undefined is left alone.
 */
export function groupPatches(collection, patches) {
  const names = Object.keys(collections[collection]);
  const groups = new Map();
  for (const row of mergeById(names, patches)) {
    const fields = names.filter(name => name in row);
    const key = fields.join();
    if (!groups.has(key)) {
      groups.set(key, { fields, rows: [] });
    }
    groups.get(key).rows.push(row);
  }
  return [...groups.values()].filter(group => group.fields.length > 0);
}
