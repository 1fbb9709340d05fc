import { createPhone } from '../../src/store/createPhone.js';
import { signedIn } from '../../src/store/session.js';
import { badgeStateOf } from '../../src/store/sync.js';
import { aProduct } from '../builders.js';
import { aBareDevice, until } from './bareDevice.js';

const tasks = [];

afterEach(() => tasks.splice(0).forEach(task => task.cancel()));

/** The app below its screens, with its sagas running, as at launch. */
export async function launch(device, { jobs = [] } = {}) {
  const phone = createPhone({ device, jobs });
  const { store } = phone;
  const task = phone.start();
  tasks.push(task);

  const app = {
    phone,
    device,
    dispatch: store.dispatch,
    state: store.getState,
    syncNow: phone.syncNow,
    until: passes => until(store, passes),
    badge: () => badgeStateOf(store.getState().sync),
    addProduct: () =>
      phone.db.perform('saveProducts', { products: [aProduct()] }),

    async signIn({ token, user }) {
      store.dispatch(signedIn({ token, user }));
      await app.until(
        ({ session, sync }) => session.status === 'ready' && !sync.running,
      );
    },

    async relaunch() {
      task.cancel();
      await new Promise(setImmediate);
      return launch(device, { jobs });
    },
  };
  await app.until(({ session }) => session.status !== 'starting');
  return app;
}

/** The same, with a new business's owner signed in and synced. */
export async function anOwnersApp(server, options) {
  const owner = await server.anOwner();
  const app = await launch(aBareDevice({ apiUrl: server.url }), options);
  await app.signIn(owner);
  return { ...app, owner };
}
