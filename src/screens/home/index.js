import { EVERYONE } from '@dalguji/core/roles.js';
import { HomeScreen } from './HomeScreen.js';

export const screens = [
  { name: 'Home', component: HomeScreen, roles: EVERYONE },
];
