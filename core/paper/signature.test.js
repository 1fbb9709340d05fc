import { extendStroke, signatureField, startStroke } from './signature.js';

test('a stroke that leaves the pad stays inside the box', () => {
  const path = extendStroke(startStroke('', { x: 10.4, y: 20 }), {
    x: 999,
    y: -5,
  });

  expect(path).toBe('M10 20L10 20L300 0');
});

test('no amount of scribbling gets the sale refused', () => {
  let path = startStroke('', { x: 0, y: 0 });
  for (let step = 0; step < 5000; step += 1) {
    path = extendStroke(path, { x: step % 300, y: step % 120 });
  }

  expect(signatureField.safeParse(path).success).toBe(true);
});
