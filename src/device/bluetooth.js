import { Platform } from 'react-native';
import { bluetoothClassic } from './bluetoothClassic.js';
import { bluetoothLe } from './bluetoothLe.js';

const transports =
  Platform.OS === 'android'
    ? { classic: bluetoothClassic, ble: bluetoothLe }
    : { ble: bluetoothLe };

export const bluetooth = {
  isOn: bluetoothLe.isOn,

  /** Reports printers as {id, name, transport} until the result is called. */
  async startScan(onFound) {
    const stops = await Promise.all(
      Object.values(transports).map(transport => transport.startScan(onFound)),
    );
    return () => Promise.allSettled(stops.map(stop => stop()));
  },

  /** A link: {chunkSize, pauseMs, write(bytes), read()}. */
  connect: ({ id, transport }) => transports[transport].connect(id),

  disconnect: ({ id, transport }) => transports[transport].disconnect(id),
};
