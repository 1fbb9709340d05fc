import { dayOf } from '@dalguji/core/days.js';
import { useClock } from './useClock.js';

const today = () => dayOf(Date.now());

/** Today in Seoul. It moves on at midnight, and when the app wakes on a later day. */
export const useToday = () => useClock(today);
