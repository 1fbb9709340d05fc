const withMostLots = phone =>
  phone.first(
    `SELECT productId FROM lots WHERE qtyLeft > 0
     GROUP BY productId ORDER BY count(*) DESC`,
  );

const scene = { screen: 'ProductStock', params: withMostLots };

export const scenes = [
  { ...scene, name: 'lots' },
  { ...scene, name: 'history', act: phone => phone.tap('History') },
  {
    ...scene,
    name: 'low',
    params: phone =>
      phone.first(
        'SELECT productId FROM stockLevels ORDER BY low DESC, onHand',
      ),
  },
  {
    ...scene,
    name: 'adjust',
    async act(phone) {
      await phone.tap('Adjust stock');
      await phone.fill('Quantity', '2');
      await phone.tap('Damaged');
    },
  },
  {
    ...scene,
    name: 'count',
    async act(phone) {
      await phone.tap('Adjust stock');
      await phone.tap('Counted');
      await phone.fill('Quantity', '12');
    },
  },
  { name: 'stocktake', screen: 'Stocktake' },
  {
    name: 'stocktake-count',
    screen: 'Stocktake',
    async act(phone) {
      await phone.tap(/VG-040/);
      await phone.fill('Counted', '6');
      await phone.tap('Save and next');
      await phone.see('Skip');
      await phone.fill('Counted', '80');
    },
  },
];
