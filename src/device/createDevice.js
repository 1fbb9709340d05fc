import { appState } from './appState.js';
import { bluetooth } from './bluetooth.js';
import { camera } from './camera.js';
import { capture } from './capture.js';
import { startCrashReports } from './crashes.js';
import { database } from './database.js';
import { files } from './files.js';
import { keychain } from './keychain.js';
import { links } from './links.js';
import { locale } from './locale.js';
import { location } from './location.js';
import { network } from './network.js';
import { pdf } from './pdf.js';
import { permissions } from './permissions.js';
import { picker } from './picker.js';
import { share } from './share.js';
import { views } from './views.js';

/** Everything that needs native code. docs/development.md describes each part. */
export const createDevice = ({ apiUrl, version, mapFolder, sentryDsn }) => ({
  config: { apiUrl, version, mapFolder, mapUri: `${mapFolder}index.html` },
  crashes: startCrashReports(sentryDsn),
  appState,
  bluetooth,
  camera,
  capture,
  database,
  files,
  keychain,
  links,
  locale,
  location,
  network,
  pdf,
  permissions,
  picker,
  share,
  views,
});
