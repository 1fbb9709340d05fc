import { Agent } from 'node:http';
import axios from 'axios';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { createApi } from '../../src/api/createApi.js';
import { openDb } from '../../src/db/openDb.js';
import { syncOnce } from '../../src/sync/syncOnce.js';

const sendOverHttp = axios.getAdapter('http');

/** A line is given each request, and `send`, which really delivers it. */
const clearLine = send => send();

/**
 * The app's real database, API client and sync code, for a `person` ({token,
 * user}) of the server at `url`. It syncs only when told to, over the given line.
 */
export async function aPhoneFor(
  { url },
  person,
  { database = createSqlJsDatabase(), clock = { now: () => new Date() } } = {},
) {
  const api = createApi({
    baseURL: url,
    getToken: () => phone.token,
    onRefused: () => {},
  });
  // A kept connection that the server closes just then would be an unplanned fault.
  api.defaults.httpAgent = new Agent({ keepAlive: false });

  const phone = {
    ...person,
    api,
    clock,
    db: null,

    /** Opens the database, as the app does at launch. */
    async launch() {
      phone.db = await openDb({ database, clock }, person.user);
    },

    sync(line = clearLine) {
      api.defaults.adapter = request =>
        line(() => sendOverHttp(request), request);
      return syncOnce({ db: phone.db, api, clock });
    },

    perform: (op, payload) => phone.db.perform(op, payload),
    get: (collection, id) => phone.db.store.get(collection, id),
    find: (collection, where) => phone.db.store.find(collection, where),
    outbox: () => phone.db.all('SELECT * FROM outbox ORDER BY seq'),
  };
  await phone.launch();
  return phone;
}
