import { randomUUID } from 'node:crypto';

/** Sends one action as a phone would, and throws if the server refuses it. */
export async function pushAction(api, { op, payload, at }) {
  const row = {
    id: randomUUID(),
    op,
    payload,
    at,
    epoch: 1,
  };
  const { data } = await api.post('/sync/push', { rows: [row] });
  const [result] = data.results;
  if (result.status === 'refused') {
    throw new Error(`The server refused ${op}: ${result.reason}`);
  }
  return result;
}
