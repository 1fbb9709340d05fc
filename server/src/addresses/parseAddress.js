import { areasOf, TOP_AREA } from './areas.js';

const NUMBER =
  /(?<underground>지하)?\s?(?<main>\d{1,5})(?:\s?[-의]\s?(?<sub>\d{1,4}))?(?!\d|\s?-\s?\d)/;

// After these the digits were not a building's number: 헌릉로 571길 is a lane,
// 을지로 3가 a neighbourhood, 3층 a floor and 2번 출구 a station's exit.
const LANE = /\s?번?\s?[가-힣]?\s?길(?:지하|[^가-힣]|$)/;
const UNIT = /(?:번?가|[동F]|\s?(?:[층호]|번\s?출구))(?![가-힣A-Z])|[.~]\d/;

const ADDRESS = new RegExp(
  `^(?<place>.+?(?:로|길|거리))[\\s,]*${NUMBER.source}(?!${LANE.source}|${UNIT.source})`,
);

const RUN_TOGETHER = new RegExp(
  `(${TOP_AREA.source})?(.{2,4}?시)?(.{1,4}?[군구])?(.+)`,
);

/** A road's name without what people spell differently: spaces, dots and case. */
export const roadKey = name =>
  name
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^가-힣A-Z\d]/g, '');

export const isRoadName = key => /[가-힣\dA-Z](?:로|길|거리)$/.test(key);

const tidied = text =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\(\s*지하\s*\)/g, ' 지하 ')
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, ' ')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[\s\p{C}]+/gu, ' ')
    .trim();

const numberOf = ({ underground, main, sub }) => ({
  underground: Boolean(underground),
  main: Number(main),
  sub: Number(sub ?? 0),
});

/** A building number on its own, such as '지하 101' or '57-3', or null. */
export function parseBuildingNumber(text) {
  const match = NUMBER.exec(tidied(text));
  return match?.index === 0 ? numberOf(match.groups) : null;
}

const wordsOf = text => text.split(/[\s,:)]+/).filter(Boolean);

const isTopArea = word => TOP_AREA.exec(word)?.[0] === word;
const isCityOrAbove = word =>
  isTopArea(word) || /^[가-힣]{2,3}[시군]$/.test(word);

/** Each way to cut words into areas and a road, the longest road first. */
const readingsOf = words =>
  words.map((_, cut) => ({
    areas: words.slice(0, cut).flatMap(areasOf),
    road: roadKey(words.slice(cut).join('')),
  }));

/** The words from the province or big city on, without a name typed before it. */
function fromTopArea(words) {
  return words.slice(Math.max(0, words.findIndex(isTopArea)));
}

/**
 * A road-name address as {number, readings}, or null if it has no road and number.
 * Spaces do not show where the road's name begins (남대문 시장길, 서울중구을지로), so
 * `readings` lists every {areas, road} it could mean, for the address book to settle.
 */
export function parseAddress(text) {
  const match = ADDRESS.exec(tidied(text));
  if (!match) {
    return null;
  }
  const words = fromTopArea(wordsOf(match.groups.place));
  const pieces = RUN_TOGETHER.exec(words.join('')).slice(1).filter(Boolean);
  const detail = wordsOf(match.input.slice(match[0].length));
  const namedLast = detail.filter(isCityOrAbove).flatMap(areasOf);
  return {
    number: numberOf(match.groups),
    readings: [...readingsOf(words), ...readingsOf(pieces)].map(
      ({ areas, road }) => ({
        areas: areas.length > 0 ? areas : namedLast,
        road,
      }),
    ),
  };
}
