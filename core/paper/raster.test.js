import upng from 'upng-js';
import { readEscPos } from '../../dev/printer/readEscPos.js';
import { rasterPieces } from './raster.js';
import { readPng } from './readPng.js';

const PIXELS = {
  '#': [0, 0, 0, 255],
  '.': [255, 255, 255, 255],
  ' ': [0, 0, 0, 0],
};

const pictureOf = rows => ({
  width: rows[0].length,
  height: rows.length,
  rgba: Uint8Array.from([...rows.join('')].flatMap(pixel => PIXELS[pixel])),
});

const bandsOf = (picture, dots = picture.width) =>
  readEscPos(rasterPieces(picture, dots).flatMap(piece => [...piece]));

test('dark pixels burn, and white or transparent ones do not', () => {
  expect(bandsOf(pictureOf(['##..   #']))[0].bits).toEqual([0b11000001]);
});

test("a tall picture goes in bands that fit a printer's buffer", () => {
  const bands = bandsOf(pictureOf(Array(60).fill('########')));

  expect(bands.map(band => band.rows)).toEqual([24, 24, 12]);
});

test('a capture twice too large is scaled to the paper', () => {
  const picture = pictureOf(Array(2).fill('####..........##'));

  expect(bandsOf(picture, 8)[0].bits).toEqual([0b11000001]);
});

test('dots that would spell a real-time command get one dot more', () => {
  const dleEot = '...#.........#..';

  expect(bandsOf(pictureOf([dleEot]))[0].bits).toEqual([0x18, 0x04]);
});

test('a captured PNG gives back the pixels that were drawn', () => {
  const picture = pictureOf(Array(32).fill('#..#'.repeat(8)));
  const png = upng.encode(
    [picture.rgba.buffer],
    picture.width,
    picture.height,
    0,
  );

  expect(readPng(new Uint8Array(png))).toEqual(picture);
});
