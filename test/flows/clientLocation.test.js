import { metersBetween } from '@dalguji/core/routing/metersBetween.js';
import { placeNames } from '../../dev/town/landscape.js';
import { toLatLng } from '../../dev/town/plan.js';
import { eventually } from '../../dev/world/eventually.js';
import { newId } from '../../src/db/newId.js';
import { aWorld } from '../aWorld.js';

async function aClientAt(addressIn) {
  const world = await aWorld();
  const client = {
    id: newId(),
    name: '새봄반찬',
    type: 'customer',
    address: addressIn(world),
  };
  await world.perform('saveClients', { clients: [client] });
  const phone = await world.openPhone({ as: 'clerk' });
  const location = () =>
    eventually('a location', () =>
      phone.first(
        'SELECT lat, lng, located FROM clients WHERE lat IS NOT NULL',
      ),
    );
  return { world, phone, client, location };
}

async function aClientToPin(address = '중앙시장 나동 12호') {
  const setting = await aClientAt(() => address);
  await setting.phone.navigate('ClientPin', { clientId: setting.client.id });
  return setting;
}

async function dragMapLeft({ page }, pixels) {
  const map = page.frameLocator('iframe');
  await map.getByText('contributors').waitFor();
  const { x, y, height } = await map.locator('#map').boundingBox();
  await page.mouse.move(x + 300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 300 - pixels, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

const saveButton = ({ page }) =>
  page.getByRole('button', { name: 'Save this spot' });

test('a new client is located from its address after the next sync', async () => {
  const { world, location } = await aClientAt(
    ({ places }) => places[0].address,
  );
  const [{ lat, lng }] = world.places;

  expect(await location()).toEqual({ lat, lng, located: 'exact' });
});

test('a client is pinned where the phone is', async () => {
  const { world, phone, location } = await aClientToPin();
  const [{ lat, lng }] = world.places;
  await phone.moveTo({ lat, lng });

  await phone.tap('Use my position');
  await phone.tap('Save this spot');

  expect(await location()).toEqual({ lat, lng, located: 'pin' });
});

test('dragging the map to the left pins the client further east', async () => {
  const { world, phone, location } = await aClientToPin();
  const [{ lat, lng }] = world.places;
  await phone.moveTo({ lat, lng });
  await phone.tap('Use my position');

  await dragMapLeft(phone, 200);
  await phone.tap('Save this spot');

  // 200 pixels at this zoom.
  expect((await location()).lng - lng).toBeCloseTo(0.0021, 3);
});

test('with location refused, nothing can be saved until the map is moved', async () => {
  const { phone } = await aClientToPin();
  await phone.setPermission('location', 'blocked');

  await phone.tap('Use my position');
  await phone.tap('Not now');

  expect(await saveButton(phone).isDisabled()).toBe(true);
});

describe('a client on a lot that the map lacks', () => {
  const address = '가람시 서구 솔빛동 31-5';

  test('is pinned on a map that opens at its neighbourhood', async () => {
    const { phone, location } = await aClientToPin(address);
    await phone.see('Only the neighbourhood');

    await dragMapLeft(phone, 10);
    await phone.tap('Save this spot');

    const { at } = placeNames.find(({ tags }) => tags.name === '솔빛동');
    expect(metersBetween(await location(), toLatLng(at))).toBeLessThan(50);
  });

  test('cannot be saved in the middle of its neighbourhood unmoved', async () => {
    const { phone } = await aClientToPin(address);

    await phone.see('Only the neighbourhood');

    expect(await saveButton(phone).isDisabled()).toBe(true);
  });
});
