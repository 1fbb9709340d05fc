import { contains, WORLD } from '../region/box.js';
import { RegionError } from '../region/RegionError.js';
import { readGovernmentList } from './readGovernmentList.js';
import { governmentSource } from './sources.js';
import { SpotSample } from './SpotSample.js';

async function provinceCodeOf(file) {
  for await (const { provinceCode } of readGovernmentList(file)) {
    return provinceCode;
  }
  throw new RegionError(`${file} has no addresses in it.`);
}

/** Loads one province's file in place of its last one. Gives {imported, skipped}. */
export async function importGovernmentList(
  addressBook,
  { file, box = WORLD, onRow = () => {} },
) {
  const counts = { imported: 0, skipped: 0 };
  const spots = new SpotSample();

  async function* buildings() {
    for await (const row of readGovernmentList(file)) {
      const { building, neighbourhoods, isLocated } = row;
      if (isLocated && contains(box, [building.lng, building.lat])) {
        counts.imported += 1;
        for (const neighbourhood of neighbourhoods) {
          spots.add({ ...building, neighbourhood });
        }
        yield building;
      } else {
        counts.skipped += 1;
      }
      onRow(counts.imported + counts.skipped);
    }
  }

  const source = governmentSource(await provinceCodeOf(file));
  await addressBook.replace(source, { buildings: buildings(), spots });
  return counts;
}
