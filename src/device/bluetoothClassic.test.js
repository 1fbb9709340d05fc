import Classic from 'react-native-bluetooth-classic';
import { bluetoothClassic } from './bluetoothClassic.js';

jest.mock('react-native-bluetooth-classic', () => ({
  connectToDevice: jest.fn(),
  readFromDevice: jest.fn(),
}));

const connect = () => bluetoothClassic.connect('02:00:00:00:00:01');

beforeEach(() => {
  Classic.connectToDevice.mockReset().mockResolvedValue();
});

test('a retry joins the attempt that Android is still making', async () => {
  await Promise.all([connect(), connect()]);

  expect(Classic.connectToDevice).toHaveBeenCalledTimes(1);
});

test('a retry after a failed attempt makes a new one', async () => {
  Classic.connectToDevice.mockRejectedValueOnce(new Error('read failed'));
  await connect().catch(() => {});

  await connect();

  expect(Classic.connectToDevice).toHaveBeenCalledTimes(2);
});

test("a status is read from Android's base64, which ends in a line break", async () => {
  Classic.readFromDevice.mockResolvedValue('Eg==\n');
  const link = await connect();

  expect([...(await link.read())]).toEqual([0x12]);
});
