import { fileName } from './fileName.js';

test("a slash in a client's name does not make a folder", () => {
  expect(fileName('영수증_A/S센터 #2.pdf')).toBe('영수증_A_S센터 _2.pdf');
});

test('a long name is shortened and keeps its extension', () => {
  expect(fileName(`${'가'.repeat(200)}.xlsx`)).toBe(`${'가'.repeat(65)}.xlsx`);
});
