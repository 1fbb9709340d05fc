import { colors, tones } from './tokens.js';

/** What is drawn over the streets. */
export const mapColors = {
  pending: colors.brand,
  next: colors.accent,
  done: tones.done.fill,
  failed: tones.error.fill,
  start: colors.slate,
  position: '#1A73E8',
  driven: '#9DB0C2',
  // Each carries a white number at a contrast of 4.5 or more.
  routes: [
    tones.active.fill,
    '#B54800',
    '#7B3FA0',
    '#00796B',
    '#B0306E',
    '#6B6B00',
    colors.brand,
    '#8A5A2B',
  ],
};
