import { fileURLToPath, pathToFileURL } from 'node:url';
import { toFileUrl, toPath } from './fileUrls.js';

const AWKWARD = '/cache/발주서 #2 (10%+?).xlsx';

test('a shared file is found by its URL, whatever its name', () => {
  expect(fileURLToPath(toFileUrl(AWKWARD))).toBe(AWKWARD);
});

test('a picked file is found by its path, whatever its name', () => {
  expect(toPath(pathToFileURL(AWKWARD).href)).toBe(AWKWARD);
});
