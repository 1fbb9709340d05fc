import { keyValues } from '../db/keyValues.js';

const NEVER_SYNCED = {
  // Where the next pull goes on from, as the server gave it.
  cursor: null,
  // False until the first sync is complete, and again while data is replaced.
  ready: false,
  lastSyncAt: null,
};

export async function readSyncState(execute) {
  return (await keyValues(execute, 'syncState').get('pull')) ?? NEVER_SYNCED;
}

export const writeSyncState = (execute, state) =>
  keyValues(execute, 'syncState').set('pull', { ...NEVER_SYNCED, ...state });
