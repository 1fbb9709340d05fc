import { createStandInPrinter } from '../printer/standInPrinter.js';
import { createSwitch } from './createSwitch.js';
import { createFiles, nameOf } from './files.js';
import { createSensors } from './sensors.js';
import { views } from './views/index.js';

const append = (log, entry) => log.set([...log.get(), entry]);

const createKeychain = disk => ({
  get: async key => (await disk.read(`/keychain/${key}`)) ?? null,
  set: (key, value) => disk.write(`/keychain/${key}`, value),
  remove: key => disk.remove(`/keychain/${key}`),
});

/** Gives the files that a test has offered, or else asks with `chooseFiles`. */
function createPicker({ files, offered, chooseFiles }) {
  const keep = async ({ name, bytes }) => ({
    name,
    size: bytes.length,
    path: await files.write(`picked/${name}`, bytes),
  });

  return {
    async pickFiles(options) {
      const chosen = offered.get() ?? (await chooseFiles(options));
      offered.set(null);
      return Promise.all(chosen.map(keep));
    },
  };
}

/**
 * What the preview's device and the screen tests' device have in common.
 * `controls` holds its switches, and logs of what left the app: `shared`,
 * `opened` and `crashes`.
 */
export function createStandInDevice({ disk, language, chooseFiles }) {
  const shared = createSwitch([]);
  const opened = createSwitch([]);
  const crashes = createSwitch([]);
  const offered = createSwitch(null);

  const files = createFiles(disk);
  const printer = createStandInPrinter();
  const links = {
    canOpen: async () => true,
    open: async url => append(opened, url),
  };
  const { sensors, switches } = createSensors({ language, links });

  const device = {
    ...sensors,
    files,
    links,
    views,
    bluetooth: printer.bluetooth,
    keychain: createKeychain(disk),
    picker: createPicker({ files, offered, chooseFiles }),
    share: {
      async file({ path, type }) {
        const bytes = await files.read(path);
        await files.remove(path); // as on a phone, where it moves to the cache
        append(shared, { name: nameOf(path), type, bytes });
      },
      text: async message => append(shared, { message }),
    },
    crashes: { report: error => append(crashes, error) },
  };

  const controls = {
    switches,
    printer,
    shared,
    opened,
    crashes,
    offered,
    offerFiles: offered.set,
    setPermission: (name, state) => switches[name].set(state),
  };

  return { device, controls };
}
