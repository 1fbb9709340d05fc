import { aWorld } from '../aWorld.js';
import { aClient } from '../builders.js';

test('acceptance 1: a new business opens on the setup checklist and zero totals', async () => {
  const world = await aWorld();
  const phone = await world.openPhone({ as: null });
  const email = 'new.owner@example.com';
  const fillIn = async (key, text) => phone.fill(await phone.t(key), text);

  await phone.fill('E-mail', email);
  await phone.tap('Send code');
  await phone.see('Enter the code');
  await phone.fill('Code', await world.codeFor(email));
  await phone.tap('Create a business');
  await fillIn('settings.business.name', '새벽유통');
  await fillIn('settings.business.regNo', '116-82-00276');
  await fillIn('settings.business.representative', '박새벽');
  await phone.fill('Address', world.places[0].address);
  await phone.tap('Create business');

  await phone.see('Set up your business');
  expect(await phone.text()).toMatch(
    /Today's sales\s+₩0\s+Receivables\s+₩0\s+Low stock\s+0\s/,
  );
});

test('a new client is put on the map by its address', async () => {
  const world = await aWorld();
  const phone = await world.openPhone();
  const [place] = world.places;

  await phone.tap('Add client');
  await phone.fill('Client name', '달빛분식');
  await phone.fill('Address', place.address);
  await phone.tap('Save');
  await phone.tap('Clients');
  await phone.tap('달빛분식');
  await phone.tap('Details');
  await phone.see(/^On the map$/);

  const client = await phone.first('SELECT lat, lng FROM clients');
  expect(client).toEqual({
    lat: expect.closeTo(place.lat, 4),
    lng: expect.closeTo(place.lng, 4),
  });
});

test('a name is composed letter by letter while the list follows', async () => {
  const world = await aWorld();
  await world.perform('saveClients', {
    clients: [aClient({ name: '달빛분식' }), aClient({ name: '우리마트' })],
  });
  const phone = await world.openPhone();
  await phone.tap('Clients');
  await phone.tap('Name, code or phone');

  const keyboard = await phone.page.context().newCDPSession(phone.page);
  for (const steps of [
    ['ㄷ', '다', '달'],
    ['ㅂ', '비', '빛'],
  ]) {
    for (const text of steps) {
      await keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
      await phone.settle();
    }
    await keyboard.send('Input.insertText', { text: steps.at(-1) });
  }

  await phone.seeNo('우리마트');
  expect(await phone.page.getByRole('searchbox').inputValue()).toBe('달빛');
});

test('leaving a changed form by the menu asks first', async () => {
  const world = await aWorld();
  const phone = await world.openPhone();
  await phone.tap('Add product');
  await phone.fill('Product name', '참기름');

  await phone.tap('Menu');
  await phone.tap('Clients');
  await phone.see('Leave without saving?');
  await phone.tap('Leave');

  await phone.see('No clients yet');
  expect((await phone.route()).name).toBe('Clients');
});

test('a double tap on Save does not press the button that shows next', async () => {
  const world = await aWorld();
  const phone = await world.openPhone();
  await phone.tap('Clients');
  await phone.tap('Add client');
  await phone.fill('Client name', '달빛분식');

  await phone.page
    .getByRole('button', { name: 'Save' })
    .dblclick({ delay: 60 });
  await phone.settle();

  expect((await phone.route()).name).toBe('Clients');
});
