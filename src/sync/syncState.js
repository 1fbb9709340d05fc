import { keyValues } from '../db/keyValues.js';

const NEVER_SYNCED = {
  // Where the tables have got to, as the server put it: {epoch, role, since, …}.
  cursor: null,
  // False until the first sync is complete, and again while data is replaced.
  ready: false,
  // How much of such a load is done, from 0 to 1.
  progress: 0,
  lastSyncAt: null,
};

export async function readSyncState(execute) {
  return (await keyValues(execute, 'syncState').get('pull')) ?? NEVER_SYNCED;
}

export async function updateSyncState(execute, changes) {
  const state = await readSyncState(execute);
  await keyValues(execute, 'syncState').set('pull', { ...state, ...changes });
}
