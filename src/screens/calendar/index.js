import { OFFICE } from '@dalguji/core/roles.js';
import { CalendarScreen } from './CalendarScreen.js';

export const screens = [
  { name: 'Calendar', component: CalendarScreen, roles: OFFICE },
];
