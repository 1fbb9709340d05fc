import { toBlob } from 'html-to-image';
import { version } from '../../package.json';
import { createStandInDevice } from '../standIns/createStandInDevice.js';
import { BrowserDatePicker } from './BrowserDatePicker.js';
import { chooseFiles } from './chooseFiles.js';
import { devApi, fetchBytes } from './devApi.js';
import { createSavedDatabase } from './savedDatabase.js';
import { WebView } from './WebView.js';

async function capturePng(viewRef, { width }) {
  const view = viewRef.current;
  const blob = await toBlob(view, {
    pixelRatio: width / view.offsetWidth,
    style: { position: 'static' },
  });
  return new Uint8Array(await blob.arrayBuffer());
}

const createCamera = files => ({
  async takePhoto() {
    const [photo] = await chooseFiles({ kind: 'photo' });
    return photo
      ? { path: await files.write(photo.name, photo.bytes), type: photo.type }
      : null;
  },
});

const createPdfMaker = files => ({
  async fromHtml({ html, name }) {
    const request = { method: 'post', url: '/pdf', data: { html } };
    return files.write(`${name}.pdf`, await fetchBytes(request));
  },
});

/** A phone that was left offline, or in Korean, is so again after a reload. */
async function rememberSwitches(switches, disk) {
  for (const [name, control] of Object.entries(switches)) {
    const key = `/switches/${name}`;
    const saved = await disk.read(key);
    if (saved !== undefined) {
      control.set(saved);
    }
    control.subscribe(value => disk.write(key, value));
  }
}

/** The whole device in a browser tab. */
export async function createBrowserDevice(phoneName, disk) {
  const database = createSavedDatabase(disk);
  const language = navigator.language.startsWith('ko') ? 'ko' : 'en';
  const base = createStandInDevice({ disk, language, chooseFiles });
  const { files, views } = base.device;
  const { switches } = base.controls;

  // The line is cut at the server's end, so the app's requests really fail.
  async function setOnline(online) {
    await devApi.put(`/phones/${phoneName}`, { online });
    switches.online.set(online);
  }

  await rememberSwitches(switches, disk);
  await setOnline(switches.online.get());

  const device = {
    ...base.device,
    config: {
      apiUrl: `${location.origin}/phones/${phoneName}/api`,
      version,
      mapUri: `${location.origin}/map/index.html`,
      mapFolder: `${location.origin}/map/`,
    },
    database,
    camera: createCamera(files),
    pdf: createPdfMaker(files),
    capture: { png: capturePng },
    views: { ...views, WebView, DatePicker: BrowserDatePicker },
  };

  return {
    device,
    controls: { ...base.controls, setOnline },
  };
}
