// Road names repeat between cities, so every known address carries the areas it
// lies in, each written as 'level:name': 'province:경기', 'city:수원', 'district:장안'.
export const LEVELS = ['city', 'district', 'province'];

const PROVINCES = new Map(
  Object.entries({
    경기: ['경기도'],
    강원: ['강원특별자치도', '강원도'],
    충북: ['충청북도'],
    충남: ['충청남도'],
    전북: ['전북특별자치도', '전라북도'],
    전남: ['전라남도'],
    경북: ['경상북도'],
    경남: ['경상남도'],
    제주: ['제주특별자치도', '제주도'],
  }).flatMap(([name, others]) => [...others, name].map(word => [word, name])),
);

const BIG_CITIES = [
  '서울',
  '부산',
  '대구',
  '인천',
  '광주',
  '대전',
  '울산',
  '세종',
];

/** Matches the name of a province or big city at the start of a text. */
export const TOP_AREA = new RegExp(
  `^(?:(?:${BIG_CITIES.join('|')})(?:특별자치시|특별시|광역시|시)?|${[...PROVINCES.keys()].join('|')})`,
);

// A country, a postcode or a neighbourhood: none tells two roads of one name apart.
// The few cities whose bare names end like a neighbourhood's are not among them.
const TELLS_NOTHING =
  /^(?!(?:안동|하동|영동|구리)$)(?:대한민국|한국|우?[\d-]*|.+[읍면동리가])$/;

const levelOf = area => area.split(':')[0];
const nameOf = area => area.split(':')[1];

/** The areas that a word names. One with no suffix, such as 수원, may be of any level. */
export function areasOf(word) {
  if (PROVINCES.has(word)) {
    return [`province:${PROVINCES.get(word)}`];
  }
  if (BIG_CITIES.includes(word)) {
    return [`city:${word}`];
  }
  const [, name, suffix] =
    /^(.+?)(특별자치시|특별시|광역시|특례시|시|군|구)$/.exec(word) ?? [];
  switch (suffix) {
    case undefined:
      return TELLS_NOTHING.test(word) ? [] : [`any:${word}`];
    case '구':
      return [`district:${name}`];
    case '특례시':
    case '시':
    case '군':
      return [`city:${name}`];
    default:
      return [`province:${name}`, `city:${name}`];
  }
}

/** The areas in official names, such as '경기도' and '수원시 장안구'. */
export const areasNamed = (...names) => [
  ...new Set(
    names
      .filter(Boolean)
      .flatMap(name => name.normalize('NFKC').split(/\s+/))
      .flatMap(areasOf)
      .filter(area => LEVELS.includes(levelOf(area))),
  ),
];

export const atLevel = (areas, level) =>
  areas.filter(area => levelOf(area) === level);

/**
 * Whether a place in the `known` areas can be the one that was `typed`: nothing
 * typed is contradicted, and the most telling part of it is confirmed.
 */
export function liesIn(known, typed) {
  const mostTelling = LEVELS.find(level => atLevel(typed, level).length > 0);
  return typed.every(area => {
    const level = levelOf(area);
    if (level === 'any') {
      return known.map(nameOf).includes(nameOf(area));
    }
    const isUnknown = atLevel(known, level).length === 0;
    return known.includes(area) || (isUnknown && level !== mostTelling);
  });
}
