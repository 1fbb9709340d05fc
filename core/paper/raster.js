/* eslint-disable no-bitwise */
import { rasterHeader } from './commands.js';

// Buffers can be as small as 4 KB, and tall images garble.
const BAND_ROWS = 24;

// Lighter than mid grey, so that thin, smoothed strokes still burn.
const INK_FROM = 96;

/** How dark a pixel is on white paper, from 0 to 255. */
function darknessAt({ rgba, width }, x, y) {
  const at = (y * width + x) * 4;
  const green = rgba[at + 1];
  const alpha = rgba[at + 3];
  return ((255 - green) * alpha) / 255;
}

/** One bit a dot, leftmost first, scaled to the paper's width. */
function toDots(picture, dots) {
  const scale = picture.width / dots;
  const rows = Math.floor(picture.height / scale);
  const bits = new Uint8Array((dots / 8) * rows);
  for (let y = 0; y < rows; y += 1) {
    const pictureY = Math.floor(y * scale);
    for (let x = 0; x < dots; x += 1) {
      if (darknessAt(picture, Math.floor(x * scale), pictureY) >= INK_FROM) {
        bits[(y * dots + x) >> 3] |= 0x80 >> (x & 7);
      }
    }
  }
  return bits;
}

const DLE = 0x10;
const DLE_AND_ONE_DOT = 0x18;
const REAL_TIME_COMMANDS = [0x04, 0x05, 0x14];

/** Printers obey DLE commands even inside an image, so dots must not spell one. */
const withoutCommands = bits =>
  bits.map((byte, at) =>
    byte === DLE && REAL_TIME_COMMANDS.includes(bits[at + 1])
      ? DLE_AND_ONE_DOT
      : byte,
  );

/** A picture, {width, height, rgba}, as the pieces of raster commands. */
export function rasterPieces(picture, dots) {
  const rowBytes = dots / 8;
  const bits = withoutCommands(toDots(picture, dots));
  const pieces = [];
  for (let at = 0; at < bits.length; at += rowBytes * BAND_ROWS) {
    const band = bits.subarray(at, at + rowBytes * BAND_ROWS);
    pieces.push(rasterHeader(rowBytes, band.length / rowBytes), band);
  }
  return pieces;
}
