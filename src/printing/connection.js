import { Problem } from '@dalguji/core/Problem.js';
import { readStatus } from './status.js';
import { pause, within } from './timing.js';

const CONNECT_MS = 12_000;
const CALL_MS = 8_000;
const QUICK_ANSWER_MS = 800;
// A printer refuses a new link until it has noticed that the last one ended.
const HANG_UP_MS = 500;
// Some printers answer only once they have printed what came before the question.
const BUSY_ANSWER_MS = 15_000;
// A printer serves one phone at a time, so an unused link is given up.
const IDLE_MS = 60_000;

// A printer cut off inside an image takes the next job for the rest of it. These
// zeros, which are otherwise ignored, complete the largest band of one.
const FILLER = new Uint8Array(24 * 72);

const FAULTS = {
  coverOpen: 'printing.coverOpen',
  outOfPaper: 'printing.outOfPaper',
  printerError: 'printing.printerError',
};

function assertNoFault(status) {
  if (FAULTS[status]) {
    throw new Problem(FAULTS[status]);
  }
}

const withTimeouts = link => ({
  ...link,
  write: bytes => within(CALL_MS, link.write(bytes)),
  read: () => within(CALL_MS, link.read()),
});

/** The link to one printer, opened when needed and again after it has slept. */
export function createConnection(bluetooth, printer) {
  let link = null;
  let idleTimer;
  let wasCutShort = false;

  async function disconnect() {
    link = null;
    // This fails when the link is already gone, which is what was wanted.
    await within(CALL_MS, bluetooth.disconnect(printer)).catch(() => {});
  }

  async function close() {
    clearTimeout(idleTimer);
    if (link) {
      await disconnect();
    }
  }

  // Even with no link: an attempt that was given up may have got through since.
  function disconnectWhenIdle() {
    idleTimer = setTimeout(disconnect, IDLE_MS);
  }

  async function reconnect(connectMs) {
    if (link) {
      await disconnect();
      await pause(HANG_UP_MS);
    }
    try {
      link = withTimeouts(await within(connectMs, bluetooth.connect(printer)));
      return await readStatus(link, QUICK_ANSWER_MS);
    } catch (error) {
      await disconnect();
      throw error instanceof Problem
        ? error
        : new Problem('printing.outOfRange', { name: printer.name });
    }
  }

  // A link to a sleeping printer can swallow bytes without an error, so an old
  // link is trusted only if the printer answers on it.
  async function wake() {
    const status = link
      ? await readStatus(link, QUICK_ANSWER_MS).catch(() => 'silent')
      : 'silent';
    return status === 'silent' ? reconnect(CONNECT_MS) : status;
  }

  async function writeInChunks(bytes) {
    for (let at = 0; at < bytes.length; at += link.chunkSize) {
      await link.write(bytes.subarray(at, at + link.chunkSize));
      if (link.pauseMs > 0) {
        await pause(link.pauseMs);
      }
    }
  }

  async function sendAndCheck(bytes) {
    const before = await wake();
    assertNoFault(before);
    const answers = before !== 'silent';

    const job = wasCutShort ? Uint8Array.from([...FILLER, ...bytes]) : bytes;
    const after = await writeInChunks(job)
      .then(() => readStatus(link, answers ? BUSY_ANSWER_MS : QUICK_ANSWER_MS))
      .catch(() => 'lost');
    wasCutShort = after === 'lost' || (answers && after === 'silent');
    if (wasCutShort) {
      await disconnect();
      throw new Problem('printing.linkLost');
    }
    assertNoFault(after);
  }

  /** Proves that a printer being paired can be reached. */
  async function open(connectMs) {
    await reconnect(connectMs);
    disconnectWhenIdle();
  }

  /** Sends the bytes once, then asks the printer whether they came out. */
  function send(bytes) {
    clearTimeout(idleTimer);
    return sendAndCheck(bytes).finally(disconnectWhenIdle);
  }

  return { open, send, close };
}
