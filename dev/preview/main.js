// The preview's entry: the same App as on a phone, handed the browser's stand-ins.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App.js';
import { createBrowserDisk } from './browserDisk.js';
import { createBrowserDevice } from './createBrowserDevice.js';
import { devApi } from './devApi.js';
import { mountPanel } from './panel/mountPanel.js';
import { createRemote, RemoteReceiver } from './remote.js';

/**
 * The address names the phone, and may ask once to `erase` it, set its
 * `language` or sign a test `login` in before the app starts.
 */
async function preparePhone() {
  const options = Object.fromEntries(new URLSearchParams(location.search));
  const { phone: name = '1', erase, language, login } = options;
  history.replaceState(null, '', `?phone=${name}`);

  const disk = createBrowserDisk(name);
  if (erase) {
    await disk.erase();
  }
  const { device, controls } = await createBrowserDevice(name, disk);
  if (language) {
    controls.switches.language.set(language);
  }
  if (login) {
    const { data: session } = await devApi.post(`/logins/${login}`);
    await device.keychain.set('session', JSON.stringify(session));
  }
  return { name, device, controls };
}

async function start() {
  const { name, device, controls } = await preparePhone();
  const remote = createRemote({ name, device, controls, mountApp });
  let root;

  function mountApp() {
    root?.unmount();
    root = createRoot(document.getElementById('app'));
    root.render(
      <App device={device}>
        <RemoteReceiver remote={remote} />
      </App>,
    );
  }

  controls.crashes.subscribe(errors => reportError(errors.at(-1)));
  await Promise.all([...document.fonts].map(font => font.load()));
  mountApp();
  mountPanel(remote);
  window.remote = remote;
}

start();
