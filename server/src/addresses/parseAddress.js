import {
  fromTopArea,
  isTopArea,
  readingsOf,
  tidied,
  wordsOf,
} from './addressText.js';
import { areasOf } from './areas.js';

const NUMBER =
  /(?<underground>지하)?\s?(?<main>\d{1,5})(?:\s?[-의]\s?(?<sub>\d{1,4}))?(?!\d|\s?-\s?\d)/;

// After these the digits were not a building's number: 헌릉로 571길 is a lane,
// 을지로 3가 a neighbourhood, 3층 a floor and 2번 출구 a station's exit.
const LANE = /\s?번?\s?[가-힣]?\s?길(?:지하|[^가-힣]|$)/;
const UNIT = /(?:번?가|[동F]|\s?(?:[층호]|번\s?출구))(?![가-힣A-Z])|[.·~]\d/;

// 한강로2가동 15 is a lot, though 을지로 12 가동 101호 is a room in block 가.
const BEFORE_LOT = /(?:\s?가|가동)\s?산?\d+(?!\d|\s?[층호])/;

const ADDRESS = new RegExp(
  `^(?<place>.+?(?:로|길|거리))[\\s,]*${NUMBER.source}(?!${LANE.source}|${UNIT.source}|${BEFORE_LOT.source})`,
);

// A lot-number address may add its road: 태평로1가 31 (세종대로 110).
const ROAD_IN_BRACKETS = /\(([^()]+[로길]\s?[\d-]+)\)/;

export const isRoadName = key => /[가-힣\dA-Z](?:로|길|거리)$/.test(key);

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

const isCityOrAbove = word =>
  isTopArea(word) || /^[가-힣]{2,3}[시군]$/.test(word);

/**
 * A road-name address as {number, readings}, or null if it has no road and number.
 * Each reading is an {areas, road} that it could mean.
 */
export function parseAddress(text) {
  const match = ADDRESS.exec(tidied(text.replace(ROAD_IN_BRACKETS, ' $1 ')));
  if (!match) {
    return null;
  }
  const words = fromTopArea(wordsOf(match.groups.place));
  const detail = wordsOf(match.input.slice(match[0].length));
  const namedLast = detail.filter(isCityOrAbove).flatMap(areasOf);
  return {
    number: numberOf(match.groups),
    readings: readingsOf(words).map(({ areas, name }) => ({
      areas: areas.length > 0 ? areas : namedLast,
      road: name,
    })),
  };
}
