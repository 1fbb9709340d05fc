// A printer's column is one encoded byte: ASCII takes one, Hangul two.
const WIDE = /[^ -~]/g;

export const widthOf = text => text.replace(WIDE, '..').length;

const spaces = count => ' '.repeat(Math.max(count, 0));

export const padLeft = (text, width) => spaces(width - widthOf(text)) + text;

export const padRight = (text, width) => text + spaces(width - widthOf(text));

/** The longest start of the text that fits the width. */
export function cutTo(text, width) {
  let start = '';
  let room = width;
  for (const character of text) {
    room -= widthOf(character);
    if (room < 0) {
      break;
    }
    start += character;
  }
  return start;
}

/** Lines no wider than `width`, broken between words where there are any. */
export function wrap(text, width) {
  const lines = [];
  let rest = text;
  while (widthOf(rest) > width) {
    const fitting = cutTo(rest, width).length;
    const space = rest.lastIndexOf(' ', fitting);
    const end = space > fitting / 3 ? space : fitting;
    lines.push(rest.slice(0, end).trimEnd());
    rest = rest.slice(end).trimStart();
  }
  return [...lines, rest];
}
