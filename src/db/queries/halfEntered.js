import { dequal } from 'dequal';

export const halfEnteredKey = (collection, id) => `${collection}:${id}`;

const fits = (values, params) =>
  Object.keys(params).every(
    name => !params[name] || dequal(params[name], values[name]),
  );

/**
 * The values of the latest of the 'documents' or 'orders' that was being entered when
 * the app was killed, or null. It has to fit the form's `params`, so a sale that
 * is opened for one client never turns out to be another's.
 */
export async function halfEntered(db, collection, params) {
  // The app can also be killed between saving a record and forgetting its form.
  const rows = await db.all(
    `SELECT value FROM drafts
     WHERE key GLOB ?
       AND NOT EXISTS (SELECT 1 FROM ${collection} WHERE id = value ->> 'id')
     ORDER BY key DESC`,
    [halfEnteredKey(collection, '*')],
  );
  const values = rows
    .map(row => JSON.parse(row.value))
    .find(each => fits(each, params));
  return values ? { ...values, resumed: true } : null;
}
