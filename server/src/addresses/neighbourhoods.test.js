import {
  building,
  find,
  findNeighbourhood,
  spot,
} from '../../../test/roads/streets.js';

describe('a lot-number address', () => {
  const spots = [
    spot('태평로1가', [0, 0]),
    spot('태평로1가', [100, 0], { lot: '31' }),
    spot('태평로1가', [200, 0], { lot: '31-5' }),
    spot('태평로1가', [300, 0], { lot: '산31' }),
    spot('태평로1가', [400, 0], { lot: '33' }),
  ];

  test.each([
    ['서울 중구 태평로1가 31', 100],
    ['서울특별시 중구 태평로 1가 31번지 5층', 100],
    ['서울중구태평로1가31', 100],
    ['(04524) 서울시 중구 태평로1가 31-0 한빛빌딩 502호', 100],
    ['서울 중구 태평로1가 31-5', 200],
    ['서울 중구 태평로1가 31번지 5호', 200],
    ['서울 중구 태평로1가 산 31', 300],
  ])('%s is found on its lot', async (text, east) => {
    expect(await find(text, { spots })).toEqual({ at: [east, 0], exact: true });
  });

  test.each([
    ['between two known lots', '서울 중구 태평로1가 32'],
    ['beside a known lot', '서울 중구 태평로1가 31-6'],
    ['by the number of a block', '서울 중구 태평로1가 31동 202호'],
    ['by the number of a room', '서울 중구 태평로1가 31호'],
    ['in another district', '서울 종로구 태평로1가 31'],
    ['without its city and district', '태평로1가 31'],
  ])('is not placed %s', async (_, text) => {
    expect(await find(text, { spots })).toBeNull();
  });

  test('is placed by the road that it adds in brackets', async () => {
    const buildings = [building(110, [50, 0])];

    expect(
      await find('서울 중구 태평로1가 31 (중앙로 110)', { buildings }),
    ).toEqual({ at: [50, 0], exact: true });
  });

  test.each(['종로 1 가 24', '종로1가동 24', '종로1·2·3·4가동 24'])(
    '%s is not number 1 of the road 종로',
    async text => {
      const buildings = [building(1, [0, 0], { road: '종로' })];

      expect(await find(`서울 중구 ${text}`, { buildings })).toBeNull();
    },
  );
});

describe('the neighbourhood', () => {
  const gangnam = { area: '서울특별시 강남구' };
  const yangpyeong = { area: '경기도 양평군' };
  const spots = [
    spot('신사동', [0, 0], gangnam),
    spot('신사동', [-9000, 9000], { area: '서울특별시 은평구' }),
    spot('역삼동', [2000, 0], gangnam),
    spot('용문면', [50_000, 0], yangpyeong),
    spot('다문리', [51_000, 0], yangpyeong),
    spot('신점리', [52_000, 0], yangpyeong),
    spot('신점리', [70_000, 0], yangpyeong),
  ];

  test.each([
    ['서울 강남구 역삼동 123-4', '역삼동'],
    ['강남구 역삼1동 123', '역삼동'],
    ['역삼동 한빛아파트 101동 202호', '역삼동'],
    ['서울 강남구 논현로85길 7, 1층(안쪽) (역삼동, 한빛빌딩)', '역삼동'],
    ['경기 양평군 용문면 다문리 산 12', '다문리'],
  ])('of %s is %s', async (text, name) => {
    expect(await findNeighbourhood(text, { spots })).toMatchObject({ name });
  });

  test('is told from its namesake by the district', async () => {
    expect(
      await findNeighbourhood('서울 은평구 신사동 1', { spots }),
    ).toMatchObject({ at: [-9000, 9000] });
  });

  test('is not guessed when it could be either of two', async () => {
    expect(await findNeighbourhood('서울 신사동 1', { spots })).toBeNull();
  });

  test('is the township when a county has two villages of the name', async () => {
    expect(
      await findNeighbourhood('양평군 용문면 신점리 5', { spots }),
    ).toMatchObject({ name: '용문면' });
  });

  test('is not pulled away by one misplaced building', async () => {
    const scattered = [0, 200, 9000].map(east => spot('다동', [east, 0]));

    expect(
      await findNeighbourhood('서울 중구 다동 1', { spots: scattered }),
    ).toMatchObject({ at: [200, 0] });
  });
});
