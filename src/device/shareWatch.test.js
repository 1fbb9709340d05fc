import { shareWatch } from './shareWatch.js';

const DEPOT = { lat: 37.5, lng: 127 };

function aGps() {
  const gps = { watches: 0, starts: 0 };
  gps.location = shareWatch((onPosition, onError) => {
    gps.watches += 1;
    gps.starts += 1;
    gps.fix = onPosition;
    gps.fail = onError;
    return () => {
      gps.watches -= 1;
    };
  });
  return gps;
}

beforeEach(() => jest.useFakeTimers());

test('the GPS is switched off again once it has given a position', async () => {
  const gps = aGps();

  const asked = gps.location.current();
  gps.fix(DEPOT);

  expect(await asked).toEqual(DEPOT);
  expect(gps.watches).toBe(0);
});

test('a parked van knows its position without waiting for it to change', async () => {
  const gps = aGps();
  gps.location.watch(() => {});
  gps.fix(DEPOT);

  expect(await gps.location.current()).toEqual(DEPOT);
});

test('a map keeps following the van after another screen has stopped', () => {
  const gps = aGps();
  const map = jest.fn();
  const stopOther = gps.location.watch(() => {});
  gps.location.watch(map);

  stopOther();
  gps.fix(DEPOT);

  expect(gps.watches).toBe(1);
  expect(map).toHaveBeenCalledWith(DEPOT);
});

test('with no fix in ten seconds, asking for the position fails', async () => {
  const asked = aGps().location.current();

  jest.advanceTimersByTime(10_000);

  await expect(asked).rejects.toThrow('No GPS fix.');
});

test('a watch that began with location switched off is begun again', () => {
  const gps = aGps();
  gps.location.watch(() => {});

  gps.fail();
  gps.fail();
  jest.runAllTimers();

  expect(gps).toMatchObject({ starts: 2, watches: 1 });
});

test('a failed watch is not begun again once nobody listens', () => {
  const gps = aGps();
  const stop = gps.location.watch(() => {});
  gps.fail();

  stop();
  jest.runAllTimers();

  expect(gps).toMatchObject({ starts: 1, watches: 0 });
});

test('a watch that finds its signal again by itself is left alone', () => {
  const gps = aGps();
  gps.location.watch(() => {});
  gps.fail();

  gps.fix(DEPOT);
  jest.runAllTimers();

  expect(gps.starts).toBe(1);
});
