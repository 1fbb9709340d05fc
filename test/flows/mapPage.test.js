// The page as a phone has it: opened from a file, with no network.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { launchChromium } from '../../dev/chromium.js';
import { WHOLESALER } from '../../dev/town/addresses.js';
import { openTownRoads } from '../../dev/town/openTownRoads.js';
import { routeScene } from '../../src/components/map/routeScene.js';

const BUSAN = { lat: 35.18, lng: 129.07 };

let browser;
let url;

beforeAll(async () => {
  const roads = await openTownRoads();
  url = pathToFileURL(path.join(roads.regionDir, 'map/index.html')).href;
  await roads.close();
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function showStops(stops) {
  const page = await browser.newPage({
    offline: true,
    viewport: { width: 390, height: 600 },
  });
  await page.goto(url);
  const [{ lat, lng }] = stops;
  const scene = routeScene(
    [{ start: { lat: lat + 0.002, lng: lng + 0.002 }, stops }],
    () => 'Stop',
  );
  const messages = [
    { type: 'view', points: scene.markers, zoom: 16 },
    { type: 'scene', ...scene },
  ];
  // This is how Android's web view passes messages each way.
  await page.evaluate(all => {
    window.sent = [];
    window.ReactNativeWebView = {
      postMessage: text => window.sent.push(JSON.parse(text)),
    };
    all.forEach(message =>
      document.dispatchEvent(
        new MessageEvent('message', { data: JSON.stringify(message) }),
      ),
    );
  }, messages);
  return page;
}

const showStopAt = ({ lat, lng }, fields) =>
  showStops([{ id: 'mart', label: '1', lat, lng, ...fields }]);

/** Runs in the page. Plain land is one colour; streets and their names make many. */
function hasDrawnStreets() {
  return [...document.querySelectorAll('canvas')].some(canvas => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, 256, 256);
    return new Set(new Uint32Array(data.buffer)).size > 20;
  });
}

test('the streets are drawn from the bundled tiles', async () => {
  const page = await showStopAt(WHOLESALER);

  const drawn = await page.waitForFunction(hasDrawnStreets);

  expect(await drawn.jsonValue()).toBe(true);
});

test('outside the tiles the stop and the line are still drawn', async () => {
  const page = await showStopAt(BUSAN);

  expect(await page.getByTitle('Stop').last().innerText()).toBe('1');
  expect(
    await page.locator('.leaflet-overlay-pane path').last().isVisible(),
  ).toBe(true);
});

test('pressing a stop tells the app which one', async () => {
  const page = await showStopAt(WHOLESALER);

  await page.getByRole('button').click();

  expect(await page.evaluate(() => window.sent)).toEqual([
    { type: 'pressed', id: 'mart' },
  ]);
});

test("a stop's label and name stay text", async () => {
  const text = '"><b>우리마트</b>';
  const page = await showStopAt(WHOLESALER, { label: text, name: text });

  expect(await page.getByTitle(text).textContent()).toBe(text);
});

describe('of two stops 25 m apart', () => {
  const { lat, lng } = WHOLESALER;
  const neighbours = [
    { id: 'mart', name: 'Mart', label: '1', lat, lng },
    { id: 'cafe', name: 'Cafe', label: '2', lat, lng: lng + 0.00028 },
  ];

  test('the later one shrinks to a dot', async () => {
    const page = await showStops(neighbours);

    expect(await page.locator('.crowded').getAttribute('title')).toBe(
      'Stop, Cafe',
    );
  });

  test('both show their numbers once the map is zoomed in', async () => {
    const page = await showStops(neighbours);

    await page.mouse.dblclick(100, 300);

    await page.locator('.crowded').waitFor({ state: 'detached' });
    expect(await page.getByRole('button').allInnerTexts()).toEqual(['1', '2']);
  });

  test("the dot can be pressed under its neighbour's touch target", async () => {
    const page = await showStops(neighbours);

    await page.getByTitle('Cafe').click({ force: true });

    expect(await page.evaluate(() => window.sent)).toEqual([
      { type: 'pressed', id: 'cafe' },
    ]);
  });
});
