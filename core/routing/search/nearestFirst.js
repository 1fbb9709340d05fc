/** For each place, all the other places in order of the time to drive there. */
export const nearestFirst = seconds =>
  seconds.map((row, from) =>
    row
      .map((_, to) => to)
      .filter(to => to !== from)
      .sort((a, b) => row[a] - row[b] || a - b),
  );
