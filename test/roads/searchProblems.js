import fc from 'fast-check';

export const SEEDED = { seed: 4, numRuns: 40 };

/** Driving times between places that lie on one straight road, each `at` a second mark. */
export const alongOneRoad = (...marks) =>
  marks.map(from => marks.map(to => Math.abs(from - to)));

export const ordersOf = stops =>
  stops.length === 0
    ? [[]]
    : stops.flatMap(first =>
        ordersOf(stops.filter(stop => stop !== first)).map(rest => [
          first,
          ...rest,
        ]),
      );

export const stopsOf = ({ seconds }) => [...seconds.keys()].slice(1);

/** Follows a van with a clock, independently of how the searches keep time. */
export function drive({ seconds, windows = [], serviceSeconds = 0 }, stops) {
  const late = [];
  let [clock, here] = [0, 0];
  for (const stop of stops) {
    const [opens, closes] = windows[stop] ?? [0, Infinity];
    clock = Math.max(clock + seconds[here][stop], opens);
    if (clock > closes) {
      late.push(stop);
    }
    clock += serviceSeconds;
    here = stop;
  }
  return { late, backAt: clock + seconds[here][0] };
}

const exactly = (length, item) =>
  fc.array(item, { minLength: length, maxLength: length });

const anyHours = fc
  .tuple(fc.nat(3000), fc.nat(2000))
  .map(([opens, length]) => [opens, opens + length]);

/** Any times at all, including those that no real roads would give. */
export const anyProblem = maxStops =>
  fc.integer({ min: 1, max: maxStops + 1 }).chain(places =>
    fc.record({
      seconds: exactly(places, exactly(places, fc.nat(900))).map(rows =>
        rows.map((row, from) => row.with(from, 0)),
      ),
      windows: exactly(places, fc.option(anyHours, { freq: 2 })),
      serviceSeconds: fc.constant(300),
    }),
  );
