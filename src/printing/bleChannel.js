import { Problem } from '@dalguji/core/Problem.js';

// BLE has no standard for printing. These characteristics, by the start of their
// UUIDs, take the data on the radio modules that most receipt printers carry.
const USUAL_INPUTS = ['2af1', '49535343-8841', 'bef8d6c9', 'ff02', 'ffe1'];

// Generic access, generic attribute, device information and battery. Writing a
// receipt to the first of them would rename the printer.
const STANDARD_SERVICES = ['1800', '1801', '180a', '180f'];

// A standard UUID comes in its long form or its short one, by phone and printer.
const shortened = uuid =>
  uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');

const isWritable = ({ service, properties }) =>
  (properties.Write || properties.WriteWithoutResponse) &&
  !STANDARD_SERVICES.includes(shortened(service));

const isUsual = ({ characteristic }) =>
  USUAL_INPUTS.some(start => shortened(characteristic).startsWith(start));

/** Which characteristic takes the bytes, and which, if any, carries answers. */
export function chooseChannel(characteristics) {
  const writable = characteristics.filter(isWritable);
  const input = writable.find(isUsual) ?? writable[0];
  if (!input) {
    throw new Problem('printing.notAPrinter');
  }
  const answers = characteristics.find(
    ({ service, properties }) => service === input.service && properties.Notify,
  );
  return { input, answers, isAcknowledged: Boolean(input.properties.Write) };
}
