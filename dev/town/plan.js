// 가람시 is drawn on squared paper, in cells: x runs east and y north. Avenues
// bound blocks of four cells by four, and a river takes up one row of blocks.
// `toLatLng` bends and turns the paper so that the result looks like a town.
export const CELL_METERS = 140;
export const BLOCK = 4;
export const WIDTH = 8 * BLOCK;
export const HEIGHT = 7 * BLOCK;
export const SOUTH_BANK = 2 * BLOCK;
export const NORTH_BANK = 3 * BLOCK;

const CENTRE = { lat: 36.42, lng: 127.71 };
const METERS_PER_DEGREE = 111_195;
const TURN = (14 * Math.PI) / 180;

const rounded = degrees => Number(degrees.toFixed(6));

export function toLatLng({ x, y }) {
  const across = (x - WIDTH / 2) * CELL_METERS + 70 * Math.sin(y / 4.5);
  const up = (y - HEIGHT / 2) * CELL_METERS + 90 * Math.sin(x / 5 + 1);
  const east = across * Math.cos(TURN) - up * Math.sin(TURN);
  const north = across * Math.sin(TURN) + up * Math.cos(TURN);
  const narrowing = Math.cos((CENTRE.lat * Math.PI) / 180);
  return {
    lat: rounded(CENTRE.lat + north / METERS_PER_DEGREE),
    lng: rounded(CENTRE.lng + east / METERS_PER_DEGREE / narrowing),
  };
}

export function districtAt({ x, y }) {
  if (y < (SOUTH_BANK + NORTH_BANK) / 2) {
    return '남구';
  }
  if (x < 10) {
    return '서구';
  }
  return x < 22 ? '중구' : '동구';
}

export const PARKS = [
  { name: '가람중앙공원', x: 17, y: 17, width: 3, height: 2 },
  { name: '솔빛공원', x: 5, y: 21, width: 2, height: 2 },
  { name: '해오름공원', x: 25, y: 24, width: 3, height: 3 },
  { name: '느티공원', x: 13, y: 13, width: 1, height: 1 },
  { name: '들꽃공원', x: 9, y: 1, width: 2, height: 2 },
  { name: '별마루공원', x: 22, y: 5, width: 2, height: 1 },
  { name: '새싹공원', x: 29, y: 14, width: 1, height: 2 },
];

export const isInPark = ({ x, y }) =>
  PARKS.some(
    park =>
      x > park.x &&
      x < park.x + park.width &&
      y > park.y &&
      y < park.y + park.height,
  );

export const isBuildable = ({ x, y }) =>
  !isInPark({ x, y }) && (y < SOUTH_BANK || y > NORTH_BANK);
