import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createSqlJsDatabase } from '../dev/sqlJsDatabase.js';
import { createStandInDevice } from '../dev/standIns/createStandInDevice.js';
import { createMemoryDisk } from '../dev/standIns/memoryDisk.js';

// No such protocol exists, so a request fails before it reaches any socket.
const NO_SERVER = 'nowhere://api';

/** Its props can be fired from a test, by the test id 'webView'. */
function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage() {} }));
  return <View testID="webView" {...props} />;
}

/**
 * A device in memory, with its `controls`. It is offline unless given an `apiUrl`,
 * and a PDF that it makes holds the HTML that it was made from.
 */
export function createFakeDevice({ language = 'en', apiUrl } = {}) {
  const disk = createMemoryDisk();
  const base = createStandInDevice({ disk, language, chooseFiles: () => [] });
  const { files, views } = base.device;
  base.controls.switches.online.set(Boolean(apiUrl));

  const device = {
    ...base.device,
    config: {
      apiUrl: apiUrl ?? NO_SERVER,
      version: '1.0.0',
      mapUri: 'file:///map/index.html',
      mapFolder: 'file:///map/',
    },
    database: createSqlJsDatabase({ disk }),
    camera: {
      takePhoto: async () => ({
        path: await files.write('photo.jpg', Uint8Array.of(0xff, 0xd8, 0xff)),
        type: 'image/jpeg',
      }),
    },
    pdf: {
      fromHtml: ({ html, name }) =>
        files.write(`${name}.pdf`, Buffer.from(html)),
    },
    capture: {
      png: () => Promise.reject(new Error('Only a browser flow has pixels.')),
    },
    views: { ...views, WebView },
  };

  return { device, controls: base.controls };
}
