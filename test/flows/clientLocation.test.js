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

async function aClientToPin() {
  const setting = await aClientAt(() => '중앙시장 나동 12호');
  await setting.phone.navigate('ClientPin', { clientId: setting.client.id });
  return setting;
}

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
  const map = phone.page.frameLocator('iframe');
  await map.getByText('contributors').waitFor();
  await phone.tap('Use my position');

  const { x, y, height } = await map.locator('#map').boundingBox();
  await phone.page.mouse.move(x + 300, y + height / 2);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 100, y + height / 2, { steps: 5 });
  await phone.page.mouse.up();
  await phone.tap('Save this spot');

  // 200 pixels at this zoom.
  expect((await location()).lng - lng).toBeCloseTo(0.0021, 3);
});

test('with location refused, nothing can be saved until the map is moved', async () => {
  const { phone } = await aClientToPin();
  await phone.setPermission('location', 'blocked');

  await phone.tap('Use my position');
  await phone.tap('Not now');

  expect(
    await phone.page
      .getByRole('button', { name: 'Save this spot' })
      .isDisabled(),
  ).toBe(true);
});
