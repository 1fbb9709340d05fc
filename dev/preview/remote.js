import { useEffect } from 'react';
import { useDb } from '../../src/hooks/useDb.js';
import { useSession } from '../../src/hooks/useSession.js';
import { useSyncStatus } from '../../src/hooks/useSyncStatus.js';
import { i18n } from '../../src/i18n/index.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { screens } from '../../src/screens/index.js';
import { signedOutScreens } from '../../src/screens/signIn/index.js';

function route() {
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  return { name, params };
}

function navigate(name, params) {
  if (!navigationRef.getRootState().routeNames.includes(name)) {
    throw new Error(`This user has no screen named ${name}.`);
  }
  navigationRef.navigate(name, params);
}

/** What the side panel and the browser tests work a phone with. */
export function createRemote({ name, device, controls, mountApp }) {
  const remote = {
    ...controls,
    name,
    i18n,
    app: null,
    route,
    navigate,
    flush: device.database.flush,

    screenNames: () =>
      [...screens, ...signedOutScreens].map(screen => screen.name),

    status: () => (navigationRef.isReady() ? remote.app?.session.status : null),

    /** Starts the app afresh without loading the page again. */
    async restart() {
      await remote.flush();
      mountApp();
    },

    perform: (op, payload) => remote.app.db.perform(op, payload),
  };
  return remote;
}

/** Rendered inside the app, it hands the remote what only hooks can reach. */
export function RemoteReceiver({ remote }) {
  const app = { db: useDb(), session: useSession(), sync: useSyncStatus() };
  useEffect(() => {
    remote.app = app;
    return () => {
      remote.app = null;
    };
  });
  return null;
}
