import { NORTH_BANK, PARKS, SOUTH_BANK, WIDTH } from './plan.js';

const RIVER_HALF_WIDTH = 0.55;
const PARK_MARGIN = 0.06;

const rectangle = ({ x, y, width, height }) => [
  { x: x + PARK_MARGIN, y: y + PARK_MARGIN },
  { x: x + width - PARK_MARGIN, y: y + PARK_MARGIN },
  { x: x + width - PARK_MARGIN, y: y + height - PARK_MARGIN },
  { x: x + PARK_MARGIN, y: y + height - PARK_MARGIN },
];

/** A ribbon that winds between the two embankment roads and on out of town. */
function alongRiver(halfWidth) {
  const middle = (SOUTH_BANK + NORTH_BANK) / 2;
  const steps = Array.from(
    { length: 2 * (WIDTH + 24) },
    (_, step) => step / 2 - 12,
  );
  const edge = offset =>
    steps.map(x => ({ x, y: middle + 0.45 * Math.sin(x / 3) + offset }));
  return [...edge(-halfWidth), ...edge(halfWidth).reverse()];
}

/** The town's parks and river, each as {tags, outline}. */
export const landscape = [
  ...PARKS.map(park => ({
    tags: { leisure: 'park', name: park.name },
    outline: rectangle(park),
  })),
  {
    tags: { leisure: 'park', name: '가람강 둔치' },
    outline: alongRiver(2.3 * RIVER_HALF_WIDTH),
  },
  {
    tags: { natural: 'water', water: 'river', name: '가람강' },
    outline: alongRiver(RIVER_HALF_WIDTH),
  },
];

export const placeNames = [
  { tags: { place: 'city', name: '가람시' }, at: { x: 16, y: 18 } },
  { tags: { place: 'borough', name: '중구' }, at: { x: 14, y: 22 } },
  { tags: { place: 'borough', name: '서구' }, at: { x: 6, y: 18 } },
  { tags: { place: 'borough', name: '동구' }, at: { x: 26, y: 18 } },
  { tags: { place: 'borough', name: '남구' }, at: { x: 18, y: 2 } },
  { tags: { place: 'quarter', name: '솔빛동' }, at: { x: 7.5, y: 22.5 } },
  { tags: { place: 'quarter', name: '별마루동' }, at: { x: 22.5, y: 3.5 } },
];
