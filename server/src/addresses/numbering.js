/** By law a road gets one odd and one even number for every 20 m. */
export const METERS_PER_NUMBER = 10;

export const isSameNumber = (a, b) =>
  a.main === b.main && a.sub === b.sub && a.underground === b.underground;

/** How far apart two numbers are: along the road, and up its side alleys (57-3). */
export const numbersBetween = (a, b) =>
  a.main === b.main
    ? Math.abs(a.sub - b.sub)
    : Math.abs(a.main - b.main) + a.sub + b.sub;

/** Places in order of how near their numbers are to `number`. */
export const byCloseness = (places, number) =>
  [...places].sort(
    (a, b) =>
      numbersBetween(a, number) - numbersBetween(b, number) ||
      a.main - b.main ||
      a.lat - b.lat,
  );
