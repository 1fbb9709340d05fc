import { useState } from 'react';

/**
 * The text of a box that holds a number of one `kind` from typedNumbers.js. What
 * was typed, such as '1.' on the way to '1.5', stays until the box is left or the
 * value changes from outside. `accept` may hold what was read within bounds.
 */
export function useNumberText(
  kind,
  { value = null, onChange, accept = number => number },
) {
  const [typed, setTyped] = useState(null);
  const ownText = value === null ? '' : kind.write(value);

  function type(raw) {
    const text = kind.tidy(raw);
    const read = kind.read(text);
    const number = accept(read);
    // More digits cannot bring a number back under its limit, so the limit shows at once.
    setTyped(read > number ? null : { text, number });
    onChange(number);
  }

  return {
    text: typed?.number === value ? typed.text : ownText,
    // Android selects everything again when the box next moves or grows, and the
    // following digit would replace the number. So this is off once typing starts.
    selectTextOnFocus: typed === null,
    type,
    finish: () => setTyped(null),
  };
}
