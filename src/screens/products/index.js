import { OFFICE } from '@dalguji/core/roles.js';
import { ProductFormScreen } from './ProductFormScreen.js';
import { ProductsScreen } from './ProductsScreen.js';

export const screens = [
  { name: 'Products', component: ProductsScreen, roles: OFFICE },
  { name: 'ProductForm', component: ProductFormScreen, roles: OFFICE },
];
