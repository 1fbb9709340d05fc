import { isRegNo } from '@dalguji/core/regNo.js';
import { spreadAddresses } from '../town/addresses.js';

// `families` are the beginnings of the product codes that a trade buys or sells.
const TRADES = [
  {
    item: '한식',
    families: 'RC VG KM TF EG MT SF OL SC',
    names:
      '소나무식당, 할매국밥, 고향밥상, 가람갈비, 바다횟집, 두레순두부, 장터곰탕, 들녘쌈밥, 큰집감자탕, 나루터매운탕, 솔뫼기사식당, 한마당족발, 옛골보리밥, 돌담삼겹살',
  },
  {
    item: '분식',
    families: 'FZ ND OL SC PW EG DR',
    names:
      '달빛분식, 꼬마김밥 중앙점, 학교앞떡볶이, 만복만두, 이모네칼국수, 또와분식, 바삭돈가스, 골목국수',
  },
  {
    item: '커피, 제과',
    families: 'DA CF PW EG SU',
    names:
      '카페 온도, 느티나무커피, 밀밭베이커리, 카페 모퉁이, 아침빵집, 커피 한모금, 구름제과, 카페 여울',
  },
  {
    item: '중식',
    families: 'VG PW OL MT EG SU',
    names: '금룡반점, 만리향, 동해루, 복성각',
  },
  {
    item: '치킨, 피자',
    families: 'MT OL PW FZ DR SU DA',
    names: '노을치킨, 옛날통닭 역전점, 화덕피자 마루, 강변호프, 불꽃닭강정',
  },
  {
    item: '반찬, 급식',
    families: 'RC VG KM TF EG SF SC SU',
    names:
      '새봄반찬, 우리마트, 햇살어린이집, 늘푸른요양원, 엄마손도시락, 가람공단 구내식당',
  },
];

const SUPPLIERS = [
  ['황금들미곡', '양곡', 'RC'],
  ['가람청과', '채소', 'VG KM TF'],
  ['푸른목장유통', '축산물', 'EG MT DA'],
  ['대성식품', '가공식품', 'OL SC PW ND SF'],
  ['북극냉동', '냉동식품', 'FZ'],
  ['모아상사', '음료, 잡화', 'CF DR SU'],
];

const SURNAMES = [...'김이박최정강조윤장임오서신'];
const GIVEN_NAMES =
  '영숙 성호 미경 재훈 순자 태식 은영 광수 지혜 병철 현주'.split(' ');

const NOTES = [
  '주차장 쪽 뒷문으로 들어오세요',
  '도착 10분 전에 전화 주세요',
  '냉장 제품은 주방 냉장고에 넣어 주세요',
  '2층, 엘리베이터 없음',
  '가게 앞 주차 단속 구간입니다',
  '빈 박스는 가져가 주세요',
  '점심시간에는 받기 어렵습니다',
];

const RECEIVING_HOURS = [
  { receiveFrom: '06:00', receiveUntil: '11:00' },
  { receiveUntil: '10:00' },
  { receiveFrom: '08:00', receiveUntil: '15:00' },
];

const cycle = (list, index) => list[index % list.length];
const padded = (number, width) => String(number).padStart(width, '0');

function regNoOf(index) {
  const firstNine = `902${10 + index}${padded(index * 137 + 11, 4)}`;
  return [...'0123456789'].map(last => firstNine + last).find(isRegNo);
}

const customers = TRADES.flatMap(({ item, families, names }) =>
  names.split(', ').map(name => ({ name, businessItem: item, families })),
).map((customer, index) => ({
  ...customer,
  ...(index % 7 === 0 && cycle(RECEIVING_HOURS, index)),
  type: 'customer',
  code: `C${padded(index + 1, 3)}`,
  businessType: '음식점업',
  note: index % 2 === 0 ? cycle(NOTES, index) : null,
  termsDays: cycle([null, 14, 30], index),
  creditLimit: cycle([null, 2_000_000, 3_000_000], index),
}));

const suppliers = SUPPLIERS.map(([name, businessItem, families], index) => ({
  name,
  businessItem,
  families,
  type: 'supplier',
  code: `S${padded(index + 1, 3)}`,
  businessType: '도매업',
  termsDays: 30,
}));

const everyone = [...customers, ...suppliers];
const places = spreadAddresses(everyone.length);

/** The demo's customers and suppliers. A few have given no registration number. */
export const CLIENTS = everyone.map((client, index) => {
  const person = cycle(SURNAMES, index) + cycle(GIVEN_NAMES, index);
  return {
    ...client,
    ...places[index],
    regNo: index % 9 === 8 ? null : regNoOf(index),
    representative: person,
    contact: person,
    phone: `010-0${padded(310 + index * 7, 3)}-${1200 + index * 113}`,
    email: `${client.code.toLowerCase()}@clients.test`,
  };
});
