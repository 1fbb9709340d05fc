import { seededRandom } from '@dalguji/core/routing/seededRandom.js';
import { buildings } from './buildings.js';
import { toLatLng } from './plan.js';

export const CITY = '가람시';

/** Every building of the made-up town, as {address, district, lat, lng}. */
const townAddresses = buildings.map(({ district, road, number, centre }) => ({
  address: `${CITY} ${district} ${road} ${number}`,
  district,
  ...toLatLng(centre),
}));

export const WHOLESALER = townAddresses.find(
  ({ address }) => address === '가람시 중구 시장로 12',
);

const shuffled = seededRandom(3).shuffled(
  townAddresses.filter(place => place !== WHOLESALER),
);

/** Different addresses from all over the town, the same ones every time. */
export const spreadAddresses = count => shuffled.slice(0, count);
