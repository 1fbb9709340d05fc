import { fontFor } from './fontFor.js';
import { colors, tones, typeScale } from './tokens.js';

// The formulas are WCAG 2's.
function luminanceOf(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...pair) {
  const [dark, light] = pair.map(luminanceOf).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ...Object.entries(tones).map(([name, { ink, tint }]) => [
    `a ${name} chip`,
    ink,
    tint,
  ]),
  ['secondary text on the page', colors.secondary, colors.page],
  ['a placeholder in its field', colors.placeholder, colors.field],
  ['a title on the slate row', colors.onBrand, colors.slate],
  ['the date on the navy row', colors.onBrandSoft, colors.brand],
  [
    'a label on the lightest part of a button',
    colors.onBrand,
    colors.brandLight,
  ],
])('%s has a contrast of 4.5 or more', (_, ink, ground) => {
  expect(contrastOf(ink, ground)).toBeGreaterThanOrEqual(4.5);
});

test('no text is smaller than 12 points', () => {
  const sizes = Object.values(typeScale).map(step => step.size);
  expect(Math.min(...sizes)).toBe(12);
});

test('a Korean name in the English interface is set in a font that has Hangul', () => {
  const inEnglish = text => fontFor({ text, language: 'en', weight: 'bold' });
  expect(inEnglish('달빛분식')).toBe('Pretendard-Bold');
  expect(inEnglish('Orders')).toBe('Mulish-Bold');
});
