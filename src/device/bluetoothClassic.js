// Serial printers, on Android only. The library's native side is not linked on iOS.
import { fromBase64 } from '@exodus/bytes/base64.js';
import Classic from 'react-native-bluetooth-classic';

// Computers, phones, audio, keyboards and watches, by Android's major device class.
const NOT_PRINTERS = [0x100, 0x200, 0x400, 0x500, 0x700];

// A device with no name is given its address as one.
const mayBePrinter = ({ name, address, type, deviceClass }) =>
  name !== address &&
  type !== 'LOW_ENERGY' &&
  !NOT_PRINTERS.includes(deviceClass?.majorClass);

async function startScan(onFound) {
  const report = device => {
    if (mayBePrinter(device)) {
      onFound({ id: device.address, name: device.name, transport: 'classic' });
    }
  };
  (await Classic.getBondedDevices()).forEach(report);
  const subscription = Classic.onDeviceDiscovered(event =>
    report(event.device),
  );
  // Not awaited: it never settles if the app is paused, and it rejects only while
  // an earlier search, which reports here too, is still running.
  Classic.startDiscovery().catch(() => {});
  return () => {
    subscription.remove();
    return Classic.cancelDiscovery();
  };
}

const attempts = new Map();

// The library cannot give up an attempt, and refuses another while it lasts. So a
// retry after a time-out waits on the same one.
function openSocket(id) {
  if (!attempts.has(id)) {
    const attempt = Classic.connectToDevice(id, { connectionType: 'binary' });
    attempts.set(
      id,
      attempt.finally(() => attempts.delete(id)),
    );
  }
  return attempts.get(id);
}

/** The socket is a secure one, so Android asks for the PIN when it first opens. */
async function connect(id) {
  await openSocket(id);
  return {
    // About 10 KB a second, the speed of the serial line behind a printer's radio.
    chunkSize: 256,
    pauseMs: 25,
    write: bytes => Classic.writeToDevice(id, bytes),
    // Polled, because onDeviceRead crashes the app if the link has just dropped.
    // Android's base64 has line breaks in it.
    read: async () =>
      fromBase64((await Classic.readFromDevice(id)).replace(/\s/g, '')),
  };
}

const disconnect = id => Classic.disconnectFromDevice(id);

export const bluetoothClassic = { startScan, connect, disconnect };
