// An app older than the server drops the fields that it does not know. Its
// cursor remembers since when, so that after its update those rows come again.
import { FIELD_COUNT } from '@dalguji/core/schema/index.js';
import { pull } from './pull.js';

/** `pull` for an app that knows this many `fields`. */
export async function pullForApp(deps, user, { fields, partSince, ...cursor }) {
  if (fields < FIELD_COUNT) {
    const page = await pull(deps, user, cursor);
    const since = page.fresh ? 0 : (partSince ?? cursor.since);
    return { ...page, cursor: { ...page.cursor, partSince: since } };
  }
  const { epoch, role } = cursor;
  const wasUpdated = partSince !== undefined;
  return pull(
    deps,
    user,
    wasUpdated ? { epoch, role, since: partSince } : cursor,
  );
}
