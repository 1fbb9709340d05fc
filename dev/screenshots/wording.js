// Scenes name what they tap by its English string, with * for each value in it:
// 'Save', 'Plan * orders'. Anything else, such as a client's name, stands as it is.
import { readdirSync, readFileSync } from 'node:fs';
import { inProject } from '../paths.js';

const withStars = text => text.replace(/{{.+?}}/g, '*');

const flattened = (strings, prefix) =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, withStars(value)]]
      : flattened(value, `${prefix}.${key}`),
  );

/** Every [key, string] of a language. */
const stringsIn = language =>
  readdirSync(inProject('src/i18n', language))
    .filter(file => file.endsWith('.json'))
    .flatMap(file => {
      const json = readFileSync(inProject('src/i18n', language, file), 'utf8');
      return flattened(JSON.parse(json), file);
    });

const patternOf = text =>
  text.replace(/[.+?^$|()[\]{}\\]/g, '\\$&').replaceAll('*', '.+');

/** Gives a function from a scene's label to what a phone in `language` shows for it. */
export function wordingIn(language) {
  const english = new Map(stringsIn('en'));
  const strings = stringsIn(language);

  return label => {
    const texts = strings
      .filter(([key]) => english.get(key) === label)
      .map(([, text]) => text);
    const isPattern = new Set(texts).size > 1 || texts[0]?.includes('*');
    return isPattern
      ? new RegExp(`^(${texts.map(patternOf).join('|')})$`)
      : (texts[0] ?? label);
  };
}
