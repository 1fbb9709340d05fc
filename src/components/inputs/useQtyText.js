import { fromQty } from '@dalguji/core/amounts.js';
import { useState } from 'react';
import { readQty, tidyQtyText } from './typedNumbers.js';

/**
 * The text of a box that holds a quantity. What was typed, such as '1.' on the
 * way to '1.5', stays until the box is left or the value changes from outside.
 * `accept` turns what was read, or null, into the value to report.
 */
export function useQtyText({ value, onChange, accept = qty => qty }) {
  const [typed, setTyped] = useState(null);
  const shown = value ?? null;
  const ownText = shown === null ? '' : String(fromQty(shown));

  function type(text) {
    const qty = accept(readQty(text));
    setTyped({ text: tidyQtyText(text), qty });
    onChange(qty);
  }

  return {
    text: typed?.qty === shown ? typed.text : ownText,
    type,
    finish: () => setTyped(null),
  };
}
