import { codeIn } from './signIn.js';

test.each([
  ['482', '482'],
  ['482 913', '482913'],
  ['4829137', '482913'],
  ['10분 안에 입력해 주세요: 482913', '482913'],
])('"%s" typed or pasted into the code field gives %s', (text, code) => {
  expect(codeIn(text)).toBe(code);
});
