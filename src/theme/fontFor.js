import { fonts } from './tokens.js';

const HANGUL = /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7a3]/;

/**
 * A phone has no list of fallback fonts: Hangul set in Mulish would come out
 * in the system's face and weight. So any text with Hangul in it, and the
 * whole Korean interface, is set in Pretendard.
 */
export function fontFor({ text, language, weight }) {
  const isKorean = language === 'ko' || HANGUL.test(text);
  return (isKorean ? fonts.korean : fonts.latin)[weight];
}
