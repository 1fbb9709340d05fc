// About 200 m.
const CELL_DEGREES = 0.002;

const cellOf = degrees => Math.floor(degrees / CELL_DEGREES);

/** Enough spots to show where each neighbourhood lies: one a cell, and every known lot. */
export class SpotSample {
  kept = new Map();

  add({ neighbourhood, lot = null, areas, lat, lng }) {
    const key = String([neighbourhood, lot, cellOf(lat), cellOf(lng)]);
    if (!this.kept.has(key)) {
      this.kept.set(key, { neighbourhood, lot, areas, lat, lng });
    }
  }

  [Symbol.iterator]() {
    return this.kept.values();
  }
}
