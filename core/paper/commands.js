// The ESC/POS commands that Dalguji sends.
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

export const LINE_FEED = [0x0a];

/** Reset, first code page, two-byte characters on, Korean character set. */
export const START_KOREAN = [
  [ESC, 0x40],
  [ESC, 0x74, 0],
  [FS, 0x26],
  [ESC, 0x52, 13],
].flat();

export const ALIGN_LEFT = [ESC, 0x61, 0];
export const ALIGN_CENTER = [ESC, 0x61, 1];

const bold = on => [ESC, 0x45, on];
const size = (width, height) => [GS, 0x21, (width - 1) * 16 + (height - 1)];

export const STYLES = {
  plain: [...bold(0), ...size(1, 1)],
  bold: [...bold(1), ...size(1, 1)],
  tall: [...bold(1), ...size(1, 2)],
  large: [...bold(1), ...size(2, 2)],
};

/** Brings the last line past the tear bar. */
export const FEED_OUT = [ESC, 0x64, 4];

/** Feeds to the cutter and cuts. Printers without one skip it. */
export const CUT = [GS, 0x56, 66, 0];

/** GS v 0, which the dots follow. Both sizes stay under 256. */
export const rasterHeader = (rowBytes, rows) =>
  [
    [GS, 0x76, 0x30, 0],
    [rowBytes, 0],
    [rows, 0],
  ].flat();
