import { cachedTown } from '../../../dev/town/openTownRoads.js';
import { HEIGHT, toLatLng, WIDTH } from '../../../dev/town/plan.js';
import { regionPaths } from '../region/regionPaths.js';
import { loadValhalla } from './loadValhalla.js';
import { valhallaNetwork } from './valhallaNetwork.js';

async function townNetwork({ graphBytes = 0 } = {}) {
  const { graph } = regionPaths(await cachedTown());
  return valhallaNetwork(await loadValhalla(), { graphDir: graph, graphBytes });
}

test('traffic keeps to the right, so a right turn is quicker than a left', async () => {
  const network = await townNetwork();
  const southOfCrossing = toLatLng({ x: 16, y: 19.5 });
  const eastOfCrossing = toLatLng({ x: 16.5, y: 20 });

  const [[, rightTurn], [leftTurn]] = await network.matrix([
    southOfCrossing,
    eastOfCrossing,
  ]);

  expect(rightTurn).toBeLessThan(leftTurn);
});

test('the matrix for large regions agrees with the exact one to within a twentieth', async () => {
  const corners = [
    toLatLng({ x: 0.5, y: 0 }),
    toLatLng({ x: WIDTH - 0.5, y: HEIGHT }),
  ];
  const networks = [
    await townNetwork(),
    await townNetwork({ graphBytes: Infinity }),
  ];

  const [exact, large] = await Promise.all(
    networks.map(network => network.matrix(corners)),
  );

  expect(large[0][1] / exact[0][1]).toBeCloseTo(1, 1);
});
