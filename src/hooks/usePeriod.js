import { PERIODS } from '@dalguji/core/books/periods.js';
import { useState } from 'react';
import { useToday } from './useToday.js';

/**
 * The days that a screen covers, and the props of its PeriodPicker. It starts as
 * {name} or {from, to}. A named period moves on at midnight.
 */
export function usePeriod(initial) {
  const today = useToday();
  const isToday = initial.from === today && initial.to === today;
  const [chosen, onChange] = useState({
    name: isToday ? 'today' : 'custom',
    ...initial,
  });
  const value = { ...chosen, ...PERIODS[chosen.name]?.(today) };
  return {
    days: { from: value.from, to: value.to },
    picker: { value, onChange },
  };
}
