import { aWorld } from '../aWorld.js';
import { aProduct } from '../builders.js';

const saveRice = phone =>
  phone.perform('saveProducts', { products: [aProduct({ name: '쌀' })] });

const productNames = async phone =>
  (await phone.query('SELECT name FROM products')).map(row => row.name);

test('one click on a test login opens the demo wholesaler', async () => {
  const world = await aWorld({ demo: true });
  const page = await world.newPage();
  await page.goto(world.url);

  await page.getByRole('button', { name: 'owner@dalguji.test' }).click();

  await page.frameLocator('#phone').getByText('한빛식자재').waitFor();
});

test('what a phone saved offline is still there after it is reopened', async () => {
  const world = await aWorld();
  const phone = await world.openPhone();
  await phone.setOnline(false);
  await saveRice(phone);

  await phone.reload();

  expect(await phone.sync()).toBe(false);
  expect(await productNames(phone)).toEqual(['쌀']);
});

test('an error in a phone is collected, so that it fails its flow', async () => {
  const world = await aWorld();
  const phone = await world.openPhone({ as: null });

  await phone.page.addScriptTag({ content: 'throw new Error("broken")' });
  await phone.settle();

  expect(world.errors.splice(0)).toMatchObject([{ message: 'broken' }]);
});
