export const SERIAL_PRINTER = {
  id: '02:00:00:00:00:01',
  name: 'SPP-R200',
  transport: 'classic',
};

export const BLE_PRINTER = {
  id: '02:00:00:00:00:02',
  name: 'LK-P34',
  transport: 'ble',
};

const CHUNK_SIZES = { classic: 256, ble: 20 };

// The answers to DLE EOT 2 and DLE EOT 4.
const READY = { 2: 0x12, 4: 0x12 };
const ANSWERS = {
  coverOpen: { 2: 0x16, 4: 0x12 },
  outOfPaper: { 2: 0x32, 4: 0x72 },
  overheated: { 2: 0x52, 4: 0x12 },
};

const isQuestion = bytes => bytes[0] === 0x10 && bytes[1] === 0x04;

const forEver = () => new Promise(() => {});

/**
 * A phone's Bluetooth with a printer in reach that records what it is sent.
 * `set({fault})` makes it fail, at once or `afterBytes` into the next job:
 *   bluetoothOff, outOfRange (it never connects), coverOpen, outOfPaper, overheated,
 *   linkLost (writes fail), stalled (writes hang), asleep (writes vanish).
 * The last three end with the link. `set({answers: false})` stops status replies.
 */
export function createFakePrinter({ onPrint = () => {} } = {}) {
  const switches = { fault: null, afterBytes: 0, answers: true };
  const jobs = [];
  let job = null;
  let connections = 0;

  const fault = () => (switches.afterBytes > 0 ? null : switches.fault);

  function take(bytes) {
    if (!job) {
      job = [];
      jobs.push(job);
    }
    job.push(...bytes);
    switches.afterBytes -= bytes.length;
    onPrint();
  }

  function openLink(chunkSize) {
    const replies = [];
    function answer(question) {
      job = null;
      if (switches.answers) {
        replies.push((ANSWERS[fault()] ?? READY)[question[2]]);
      }
    }
    async function write(bytes) {
      if (fault() === 'linkLost' || fault() === 'outOfRange') {
        throw new Error('Broken pipe');
      } else if (fault() === 'stalled') {
        await forEver();
      } else if (fault() === 'asleep') {
        return;
      } else if (isQuestion(bytes)) {
        answer(bytes);
      } else {
        take(bytes.subarray(0, chunkSize)); // the rest of a long packet is lost
      }
    }
    return {
      chunkSize,
      pauseMs: 0,
      write,
      read: async () => replies.splice(0),
    };
  }

  const bluetooth = {
    isOn: async () => fault() !== 'bluetoothOff',
    async startScan(onFound) {
      if (fault() !== 'outOfRange') {
        onFound(SERIAL_PRINTER);
        onFound(BLE_PRINTER);
      }
      return async () => {};
    },
    async connect({ transport }) {
      if (fault() === 'outOfRange') {
        await forEver();
      }
      connections += 1;
      return openLink(CHUNK_SIZES[transport]);
    },
    async disconnect() {
      if (['linkLost', 'stalled', 'asleep'].includes(fault())) {
        switches.fault = null;
      }
    },
  };

  return {
    bluetooth,
    set: changes => Object.assign(switches, { afterBytes: 0 }, changes),
    jobs: () => jobs.map(bytes => Uint8Array.from(bytes)),
    connections: () => connections,
  };
}
