import { OFFICE } from '@dalguji/core/roles.js';
import { ProductStockScreen } from './ProductStockScreen.js';
import { StocktakeScreen } from './StocktakeScreen.js';

export const screens = [
  { name: 'ProductStock', component: ProductStockScreen, roles: OFFICE },
  { name: 'Stocktake', component: StocktakeScreen, roles: OFFICE },
];
