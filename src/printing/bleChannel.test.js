import { chooseChannel } from './bleChannel.js';

const aCharacteristic = (service, characteristic, ...abilities) => ({
  service,
  characteristic,
  properties: Object.fromEntries(abilities.map(name => [name, name])),
});

test("a known printer's input is preferred to its other writable ones", () => {
  const settings = aCharacteristic('FEE7', 'FEC7', 'Write');
  const input = aCharacteristic(
    '18F0',
    '00002AF1-0000-1000-8000-00805F9B34FB',
    'Write',
  );

  expect(chooseChannel([settings, input]).input).toBe(input);
});

test('answers are read from the service that is written to', () => {
  const battery = aCharacteristic('180f', '2a19', 'Notify');
  const input = aCharacteristic('abc0', 'abc1', 'WriteWithoutResponse');
  const answers = aCharacteristic('abc0', 'abc2', 'Notify');

  expect(chooseChannel([battery, input, answers]).answers).toBe(answers);
});

test('writes are acknowledged whenever the printer allows it', () => {
  const input = aCharacteristic(
    'ff00',
    'ff02',
    'WriteWithoutResponse',
    'Write',
  );

  expect(chooseChannel([input]).isAcknowledged).toBe(true);
});

test('a device that only lets its name be written is not a printer', () => {
  const deviceName = aCharacteristic('1800', '2a00', 'Write');

  expect(() => chooseChannel([deviceName])).toThrow('printing.notAPrinter');
});
