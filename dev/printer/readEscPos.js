import { createMultibyteDecoder } from '@exodus/bytes/multi-byte.js';

const decode = createMultibyteDecoder('euc-kr', true);

const LINE_FEED = 0x0a;
const PREFIXES = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };

const RESET = { korean: false, centered: false, bold: false, wide: 1, tall: 1 };

const ignoreArgument = ({ next }) => next(1);

// Each takes its arguments with `next`, and changes the mode or marks the paper.
const COMMANDS = {
  'ESC @': ({ set }) => set(RESET),
  'ESC t': ignoreArgument,
  'ESC R': ignoreArgument,
  'FS &': ({ set }) => set({ korean: true }),
  'ESC a': ({ set, next }) => set({ centered: next(1)[0] === 1 }),
  'ESC E': ({ set, next }) => set({ bold: next(1)[0] === 1 }),
  'ESC d': ({ mark, next }) => mark({ type: 'feed', lines: next(1)[0] }),
  'GS !': ({ set, next }) => {
    const [size] = next(1);
    set({ wide: Math.floor(size / 16) + 1, tall: (size % 16) + 1 });
  },
  'GS V': ({ mark, next }) => {
    next(2);
    mark({ type: 'cut' });
  },
  'GS v': ({ mark, next }) => {
    const [, , xLow, xHigh, yLow, yHigh] = next(6);
    const rowBytes = xLow + xHigh * 256;
    const rows = yLow + yHigh * 256;
    if (rows > 0) {
      mark({ type: 'image', rowBytes, rows, bits: next(rowBytes * rows) });
    }
  },
};

/**
 * What a printer would put on paper for these bytes: marks of type 'text', 'image',
 * 'feed' and 'cut'. It knows only the commands that Dalguji sends.
 */
export function readEscPos(bytes) {
  const marks = [];
  const mode = { ...RESET };
  let text = [];
  let at = 0;

  const printer = {
    set: changes => Object.assign(mode, changes),
    mark: mark => marks.push(mark),
    next(count) {
      at += count;
      return bytes.slice(at - count, at);
    },
  };

  while (at < bytes.length) {
    const [byte] = printer.next(1);
    if (byte === LINE_FEED) {
      const characters = mode.korean
        ? decode(Uint8Array.from(text))
        : String.fromCharCode(...text);
      marks.push({
        type: 'text',
        text: characters,
        columns: text.length,
        ...mode,
      });
      text = [];
    } else if (byte >= 0x20) {
      text.push(byte);
    } else if (byte !== 0 && at < bytes.length) {
      const name = `${PREFIXES[byte] ?? byte} ${String.fromCharCode(...printer.next(1))}`;
      if (!COMMANDS[name]) {
        throw new Error(`Unknown printer command ${name}`);
      }
      COMMANDS[name](printer);
    }
  }
  return marks;
}

/** The rows of text that the bytes print. */
export const printedRows = bytes =>
  readEscPos(bytes)
    .filter(mark => mark.type === 'text')
    .map(mark => mark.text);
