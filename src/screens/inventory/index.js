import { OFFICE } from '@dalguji/core/roles.js';
import { ProductStockScreen } from './ProductStockScreen.js';

export const screens = [
  { name: 'ProductStock', component: ProductStockScreen, roles: OFFICE },
];
