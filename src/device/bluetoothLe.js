import { Platform } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';
import { chooseChannel } from '../printing/bleChannel.js';
import { pause } from '../printing/timing.js';

const SMALLEST_MTU = 23;
// Some printers agree to more than this and then drop the end of each packet.
const LARGEST_MTU = 185;
const PACKET_HEADER = 3;

let started;
let answerSubscription;

async function isOn() {
  // Starting shows iOS's permission dialog, so it waits for the first use.
  started ??= BleManager.start({ showAlert: false });
  await started;
  if ((await BleManager.checkState()) === 'unknown') {
    await pause(1000); // iOS is still powering up the manager that just started
  }
  return (await BleManager.checkState()) === 'on';
}

async function startScan(onFound) {
  const subscription = BleManager.onDiscoverPeripheral(peripheral => {
    const name = peripheral.name ?? peripheral.advertising.localName;
    if (name) {
      onFound({ id: peripheral.id, name, transport: 'ble' });
    }
  });
  await BleManager.scan({ scanMode: BleScanMode.LowLatency });
  return () => {
    subscription.remove();
    return BleManager.stopScan();
  };
}

// iOS agrees on the MTU by itself. Its figure for writes with response counts
// split writes, which printers mishandle, so the other one serves for both.
async function packetSizeOf(id) {
  const size =
    Platform.OS === 'ios'
      ? await BleManager.getMaximumWriteValueLengthForWithoutResponse(id)
      : (await BleManager.requestMTU(id, LARGEST_MTU).catch(
          () => SMALLEST_MTU,
        )) - PACKET_HEADER;
  return Math.min(size, LARGEST_MTU - PACKET_HEADER);
}

/** A list that fills with the bytes that the printer sends back. */
async function listen(id, answers) {
  const received = [];
  if (answers) {
    answerSubscription = BleManager.onDidUpdateValueForCharacteristic(event =>
      received.push(...event.value),
    );
    // A printer that refuses this can still print, as one that never answers.
    await BleManager.startNotification(
      id,
      answers.service,
      answers.characteristic,
    ).catch(() => {});
  }
  return received;
}

async function connect(id) {
  await BleManager.connect(id);
  const { characteristics = [] } = await BleManager.retrieveServices(id);
  const { input, answers, isAcknowledged } = chooseChannel(characteristics);
  const chunkSize = await packetSizeOf(id);
  const received = await listen(id, answers);
  const target = [id, input.service, input.characteristic];
  return {
    chunkSize,
    pauseMs: isAcknowledged ? 0 : 30,
    write: bytes =>
      isAcknowledged
        ? BleManager.write(...target, [...bytes], chunkSize)
        : BleManager.writeWithoutResponse(...target, [...bytes], chunkSize),
    read: async () => received.splice(0),
  };
}

/** Also gives up an attempt to connect, which iOS would keep up for ever. */
function disconnect(id) {
  answerSubscription?.remove();
  answerSubscription = null;
  return BleManager.disconnect(id);
}

export const bluetoothLe = { isOn, startScan, connect, disconnect };
