import { Problem } from '@dalguji/core/Problem.js';
import pLimit from 'p-limit';
import { createConnection } from './connection.js';

// Time to find the PIN and type it into the system's dialog.
const PAIR_MS = 45_000;

/**
 * The phone's receipt printer. `recall()` gives the paired one, as
 * {id, name, transport}, and `remember` keeps a new choice. Every failure is a
 * Problem of its own, and nothing is ever printed again by itself.
 */
export function createPrinter({ bluetooth, permissions, recall, remember }) {
  let connection = null;
  const inTurn = pLimit(1);

  // Android 12 ends an app that touches Bluetooth unpermitted, so this comes first.
  async function assertUsable() {
    const permission = await permissions.request('bluetooth');
    if (permission === 'blocked') {
      throw new Problem('printing.permissionBlocked');
    }
    if (permission !== 'granted') {
      throw new Problem('printing.permissionRefused');
    }
    if (!(await bluetooth.isOn())) {
      throw new Problem('printing.bluetoothOff');
    }
  }

  /** Reports the printers in reach until the function that it gives is called. */
  async function startScan(onFound) {
    await assertUsable();
    return bluetooth.startScan(onFound);
  }

  async function pair(printer) {
    await assertUsable();
    await connection?.close();
    const candidate = createConnection(bluetooth, printer);
    await candidate.open(PAIR_MS);
    connection = candidate;
    remember(printer);
  }

  async function forget() {
    await connection?.close();
    connection = null;
    remember(null);
  }

  async function print(bytes) {
    const paired = recall();
    if (!paired) {
      throw new Problem('printing.notPaired');
    }
    await assertUsable();
    connection ??= createConnection(bluetooth, paired);
    await connection.send(bytes);
  }

  return {
    startScan,
    pair: printer => inTurn(() => pair(printer)),
    print: bytes => inTurn(() => print(bytes)),
    forget: () => inTurn(forget),
    close: () => inTurn(() => connection?.close()),
  };
}
