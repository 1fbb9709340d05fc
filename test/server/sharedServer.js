import { createFakeStore } from '../../dev/fake/store.js';
import { startServer } from './startServer.js';

/** One server for the tests of a file or `describe`. It is filled in before they run. */
export function aSharedServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(options));
  });
  afterAll(() => server.stop());
  return server;
}

/** Runs the same tests on both forms of the store, so that the fake cannot drift. */
export function onBothStores(defineTests) {
  describe('on PostgreSQL', () => {
    defineTests(aSharedServer());
  });
  describe('in memory', () => {
    defineTests(aSharedServer({ store: createFakeStore() }));
  });
}

/** A refusal as '403 common.notAllowed', and a success as its status alone. */
export const outcomeOf = reply =>
  [reply.status, reply.body.error?.code].filter(Boolean).join(' ');
