import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../test/renderScreen.js';
import { AmountInput, Input, QtyInput, Stepper, SwitchRow } from '../index.js';

/** Renders an input that holds its own value, and gives a way to read that value. */
async function renderInput(Control, { start = null, ...props } = {}) {
  let current;
  function Holder() {
    const [value, setValue] = useState(start);
    current = value;
    return (
      <Control label="Rice" value={value} onChange={setValue} {...props} />
    );
  }
  await renderScreen(Holder);
  return () => current;
}

const box = () => screen.getByLabelText('Rice');

test.each([
  ['gets its separators', '1234500', '1,234,500', 1234500],
  ['is read out of pasted text', '₩ 1,200.00', '1,200', 1200],
  ['keeps a minus for its rule to refuse', '-5000', '-5,000', -5000],
  ['is nothing, not zero, when cleared', '', '', null],
])('an amount %s', async (_, typed, shown, value) => {
  const read = await renderInput(AmountInput, { start: 7 });
  fireEvent.changeText(box(), typed);

  expect(box()).toHaveDisplayValue(shown);
  expect(read()).toBe(value);
});

test.each([
  ['keeps its point on the way to a fraction', '1.', '1.', 1000],
  ['is exact to the thousandth', '1.005', '1.005', 1005],
  ['takes no fourth decimal', '0.1239', '0.123', 123],
])('a quantity %s', async (_, typed, shown, value) => {
  const read = await renderInput(QtyInput);
  fireEvent.changeText(box(), typed);

  expect(box()).toHaveDisplayValue(shown);
  expect(read()).toBe(value);
});

test('a syllable that is still being composed is left as it is', async () => {
  await renderInput(Input);
  fireEvent.changeText(box(), '달빛 ㅂ');

  expect(box()).toHaveProp('value', '달빛 ㅂ');
});

test('a stepper adds a whole unit to a typed fraction', async () => {
  await renderInput(Stepper, { start: 1000 });
  fireEvent.changeText(box(), '1.5');
  fireEvent.press(screen.getByLabelText('More: Rice'));

  expect(box()).toHaveDisplayValue('2.5');
});

test('a number that is being typed is not selected again', async () => {
  await renderInput(Stepper, { start: 1000 });
  expect(box()).toHaveProp('selectTextOnFocus', true);
  fireEvent.changeText(box(), '12.5');

  expect(box()).toHaveProp('selectTextOnFocus', false);
});

test('a stepper stops at zero', async () => {
  const read = await renderInput(Stepper, { start: 500 });
  fireEvent.press(screen.getByLabelText('Less: Rice'));

  expect(read()).toBe(0);
});

test('a stepper never shows more than it will save', async () => {
  const read = await renderInput(Stepper, { start: 1000, max: 5000 });
  fireEvent.changeText(box(), '12');

  expect(read()).toBe(5000);
  expect(box()).toHaveDisplayValue('5');
});

test('a switch is flipped by a tap on its words', async () => {
  const read = await renderInput(SwitchRow, { start: false });
  fireEvent.press(screen.getByText('Rice'));

  expect(read()).toBe(true);
});
