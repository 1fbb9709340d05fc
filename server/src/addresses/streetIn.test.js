import { building, find } from '../../../test/roads/streets.js';

const IN_SEOUL = building(5, [0, 0], { area: '서울특별시 중구' });
const IN_GWACHEON = building(5, [0, -9000], { area: '경기도 과천시' });

test.each(['경기도 과천시', '경기 과천', '과천', '과천시 별양동'])(
  '"%s" picks its own 중앙로',
  async area => {
    const place = await find(`${area} 중앙로 5`, {
      buildings: [IN_SEOUL, IN_GWACHEON],
    });

    expect(place.at).toEqual([0, -9000]);
  },
);

test('a road that two cities have gets no answer without the city', async () => {
  expect(
    await find('중앙로 5', { buildings: [IN_SEOUL, IN_GWACHEON] }),
  ).toBeNull();
});

test('a road stays ambiguous when only one of its namesakes has the number', async () => {
  expect(
    await find('중앙로 5', {
      buildings: [IN_SEOUL, { ...IN_GWACHEON, main: 300 }],
    }),
  ).toBeNull();
});

test('a road that two districts of a city have gets no answer without the district', async () => {
  const inYangcheon = building(5, [-9000, 0], { area: '서울특별시 양천구' });

  expect(
    await find('서울 중앙로 5', { buildings: [IN_SEOUL, inYangcheon] }),
  ).toBeNull();
});

test.each([
  '부산 중구',
  '대구광역시 중구',
  '서울 양천구',
  '춘천시',
  '춘천',
  '안동',
  '강원도',
  '경기도 중구',
])(
  'an address in "%s" is not placed on Seoul\'s road of that name',
  async area => {
    expect(
      await find(`${area} 중앙로 5`, { buildings: [IN_SEOUL] }),
    ).toBeNull();
  },
);

test('광주 in 경기 is not taken for the metropolitan city', async () => {
  const buildings = [building(5, [0, 0], { area: '광주광역시 동구' })];

  expect(await find('경기 광주시 중앙로 5', { buildings })).toBeNull();
});

test.each([
  '서울 중구 중앙대로 5',
  '서울 중구 중앙로9길 5',
  '서울 중구 명동중앙로 5',
])('the unknown road of "%s" is not taken for one like it', async address => {
  expect(await find(address, { buildings: [IN_SEOUL] })).toBeNull();
});

test('a city typed after the number still counts', async () => {
  expect(await find('중앙로 5, 춘천시', { buildings: [IN_SEOUL] })).toBeNull();
});

test("a shop's name before the city is passed over", async () => {
  expect(
    await find('우리마트 서울 중구 중앙로 5', { buildings: [IN_SEOUL] }),
  ).toMatchObject({ exact: true });
});
