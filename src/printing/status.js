/* eslint-disable no-bitwise */
import { pause } from './timing.js';

// DLE EOT 2 asks why the printer is offline, DLE EOT 4 what its paper sensor sees.
const ASK_OFFLINE_CAUSE = Uint8Array.of(0x10, 0x04, 2);
const ASK_PAPER_SENSOR = Uint8Array.of(0x10, 0x04, 4);

const COVER_OPEN = 0x04;
const STOPPED_FOR_PAPER = 0x20;
const IN_ERROR = 0x40;
const SEES_NO_PAPER = 0x60;

const POLL_MS = 40;

// Four bits of a status byte are fixed, which tells it from XON, XOFF and noise.
const isStatusByte = byte => (byte & 0x93) === 0x12;

async function ask(link, question, patienceMs) {
  await link.read(); // drops a late answer to an earlier question
  await link.write(question);
  for (let waited = 0; waited < patienceMs; waited += POLL_MS) {
    await pause(POLL_MS);
    const answer = (await link.read()).find(isStatusByte);
    if (answer) {
      return answer;
    }
  }
  return null;
}

/**
 * 'ready', 'coverOpen', 'outOfPaper' or 'printerError'; or 'silent', which is no
 * fault, since many printers never answer. Rejects if the link is gone.
 */
export async function readStatus(link, patienceMs) {
  const cause = await ask(link, ASK_OFFLINE_CAUSE, patienceMs);
  if (cause === null) {
    return 'silent';
  }
  if (cause & COVER_OPEN) {
    return 'coverOpen';
  }
  const sensor = (await ask(link, ASK_PAPER_SENSOR, patienceMs)) ?? 0;
  if (cause & STOPPED_FOR_PAPER || sensor & SEES_NO_PAPER) {
    return 'outOfPaper';
  }
  return cause & IN_ERROR ? 'printerError' : 'ready';
}
