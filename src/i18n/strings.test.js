import { readdirSync, readFileSync } from 'node:fs';
import { en } from './en/index.js';
import { ko } from './ko/index.js';
import { problemKey } from './problemText.js';

const AREAS = Object.keys(en).join('|');

/** Every string of a language as [key, text], with plural endings left off the key. */
const stringsOf = (node, key) =>
  typeof node === 'string'
    ? [[key.replace(/_(zero|one|other)$/, ''), node]]
    : Object.entries(node).flatMap(([name, child]) =>
        stringsOf(child, key ? `${key}.${name}` : name),
      );

const english = new Map(stringsOf(en));
const korean = new Map(stringsOf(ko));

/** The first group of each match in the shipped code of some folders. */
function findInCode(pattern, ...folders) {
  const files = folders
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`),
    )
    .filter(
      file => /(?<!\.test)\.js$/.test(file) && !file.includes('node_modules'),
    );
  const withoutComments = file =>
    readFileSync(file, 'utf8').replace(/^\s*(\/\/|\/?\*).*$/gm, '');
  const matches = files.flatMap(file => [
    ...withoutComments(file).matchAll(pattern),
  ]);
  return [...new Set(matches.map(match => match[1]))];
}

const missingFrom = (strings, keys) =>
  [...keys].filter(key => !strings.has(key));

test('every English string has a Korean one', () => {
  expect(missingFrom(korean, english.keys())).toEqual([]);
});

test('every Korean string has an English one', () => {
  expect(missingFrom(english, korean.keys())).toEqual([]);
});

test('no string is blank', () => {
  expect(
    [...english, ...korean].filter(([, text]) => text.trim() === ''),
  ).toEqual([]);
});

test('every string that the code asks for by name exists', () => {
  const keys = findInCode(/\bt\(\s*'([^']+)'/g, 'src');
  expect(keys).toContain('common.save');
  expect(missingFrom(english, keys)).toEqual([]);
});

test('every problem that the code can raise has words', () => {
  const names = findInCode(
    new RegExp(`'((?:${AREAS})\\.[\\w.]*\\w)'`, 'g'),
    'src',
    'core',
    'server/src',
  );
  const codes = missingFrom(english, names);
  expect(codes).toContain('common.required');
  expect(missingFrom(english, codes.map(problemKey))).toEqual([]);
});
