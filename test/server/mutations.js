import fc from 'fast-check';

/** `FUZZ_RUNS=20000 FUZZ_SEED=7 npx jest fuzz` searches further than every run can afford. */
export const fuzzing = usualRuns => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? usualRuns),
});

const awkwardValue = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308),
  fc.constantFrom(1e9, 1e11, [], {}, [null], { toString: 1 }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    '__proto__',
    'constructor',
    "'; --",
    'x'.repeat(9000),
  ),
  fc.constantFrom(
    '2027-02-30',
    '0000-01-01',
    '0000-01-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
  ),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);

const isContainer = value => value !== null && typeof value === 'object';

function pathsIn(value) {
  const inner = isContainer(value) ? Object.keys(value) : [];
  return [
    [],
    ...inner.flatMap(key => pathsIn(value[key]).map(path => [key, ...path])),
  ];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaced(value[key], rest, replacement);
  return copy;
}

/** A good value with one part swapped for something awkward, or left out. */
export const mutationsOf = value =>
  fc
    .tuple(fc.constantFrom(...pathsIn(value)), awkwardValue)
    .map(([path, awkward]) => replaced(value, path, awkward));
