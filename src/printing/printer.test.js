import {
  BLE_PRINTER,
  createFakePrinter,
  SERIAL_PRINTER,
} from '../../test/fakePrinter.js';
import { createPrinter } from './printer.js';

const RECEIPT = new Uint8Array(700).fill(0x41);
const ANOTHER = new Uint8Array(700).fill(0x42);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** 'done' or the problem's code, once enough time has passed for either. */
async function outcomeOf(job) {
  const outcome = job.then(
    () => 'done',
    problem => problem.code,
  );
  await jest.advanceTimersByTimeAsync(50_000);
  return outcome;
}

function aPrinter({ paired = SERIAL_PRINTER, permission = 'granted' } = {}) {
  const fake = createFakePrinter();
  const remember = jest.fn(choice => {
    paired = choice;
  });
  const permissions = { request: async () => permission };
  const printer = createPrinter({
    bluetooth: fake.bluetooth,
    permissions,
    recall: () => paired,
    remember,
  });
  return {
    fake,
    printer,
    remember,
    print: (bytes = RECEIPT) => outcomeOf(printer.print(bytes)),
  };
}

test('a printer that pairs is remembered', async () => {
  const { printer, remember } = aPrinter({ paired: null });

  await outcomeOf(printer.pair(BLE_PRINTER));

  expect(remember).toHaveBeenCalledWith(BLE_PRINTER);
});

test('a printer that cannot be reached is not remembered', async () => {
  const { fake, printer, remember } = aPrinter({ paired: null });
  fake.set({ fault: 'outOfRange' });

  expect(await outcomeOf(printer.pair(BLE_PRINTER))).toBe(
    'printing.outOfRange',
  );
  expect(remember).not.toHaveBeenCalled();
});

test('a forgotten printer has to be paired again', async () => {
  const { printer, print } = aPrinter();

  await printer.forget();

  expect(await print()).toBe('printing.notPaired');
});

test("a long receipt arrives whole through BLE's small packets", async () => {
  const { fake, print } = aPrinter({ paired: BLE_PRINTER });

  await print();

  expect(fake.jobs()).toEqual([RECEIPT]);
});

test('two jobs sent at once come out one after the other', async () => {
  const { fake, printer } = aPrinter();

  await outcomeOf(
    Promise.all([printer.print(RECEIPT), printer.print(ANOTHER)]),
  );

  expect(fake.jobs()).toEqual([RECEIPT, ANOTHER]);
});

test('the next receipt uses the link that is still open', async () => {
  const { fake, print } = aPrinter();

  await print();
  await print();

  expect(fake.connections()).toBe(1);
});

test('an idle printer is let go, so that another phone can use it', async () => {
  const { fake, print } = aPrinter();
  await print();
  await jest.advanceTimersByTimeAsync(60_000);

  await print();

  expect(fake.connections()).toBe(2);
});

test('a link that opens after its time-out is not held for ever', async () => {
  const { fake, print } = aPrinter();
  fake.set({ fault: 'outOfRange' });
  await print();
  const disconnect = jest.spyOn(fake.bluetooth, 'disconnect');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(disconnect).toHaveBeenCalledWith(SERIAL_PRINTER);
});

test.each(['asleep', 'linkLost', 'stalled'])(
  'a link found %s between jobs is opened again unasked',
  async fault => {
    const { fake, print } = aPrinter();
    await print(RECEIPT);
    fake.set({ fault });

    await print(ANOTHER);

    expect(fake.jobs()).toEqual([RECEIPT, ANOTHER]);
  },
);

test('a printer that gives no status prints all the same', async () => {
  const { fake, print } = aPrinter();
  fake.set({ answers: false });

  expect(await print()).toBe('done');
  expect(fake.jobs()).toEqual([RECEIPT]);
});

test.each([
  ['denied', 'printing.permissionRefused'],
  ['blocked', 'printing.permissionBlocked'],
])(
  'with the permission %s, Bluetooth is not touched',
  async (permission, code) => {
    const { fake, print } = aPrinter({ permission });

    expect(await print()).toBe(code);
    expect(fake.connections()).toBe(0);
  },
);

test.each([
  ['bluetoothOff', 'printing.bluetoothOff'],
  ['outOfRange', 'printing.outOfRange'],
  ['outOfPaper', 'printing.outOfPaper'],
  ['coverOpen', 'printing.coverOpen'],
  ['overheated', 'printing.printerError'],
])('%s is named before a byte is sent', async (fault, code) => {
  const { fake, print } = aPrinter();
  fake.set({ fault });

  expect(await print()).toBe(code);
  expect(fake.jobs()).toEqual([]);
});

test.each([
  ['linkLost', 'printing.linkLost'],
  ['stalled', 'printing.linkLost'],
  ['asleep', 'printing.linkLost'],
  ['outOfPaper', 'printing.outOfPaper'],
])('%s midway is never taken for success', async (fault, code) => {
  const { fake, print } = aPrinter();
  fake.set({ fault, afterBytes: 100 });

  expect(await print()).toBe(code);
});

test('a job cut short is not sent again unasked', async () => {
  const { fake, print } = aPrinter();
  fake.set({ fault: 'linkLost', afterBytes: 256 });

  await print();

  expect(fake.jobs()).toEqual([RECEIPT.slice(0, 256)]);
});

test('a retry starts with zeros that finish an image left half sent', async () => {
  const { fake, print } = aPrinter();
  fake.set({ fault: 'linkLost', afterBytes: 256 });
  await print();

  await print();

  expect([...fake.jobs()[1]]).toEqual([...Array(1728).fill(0), ...RECEIPT]);
});
