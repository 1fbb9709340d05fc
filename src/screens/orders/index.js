import { OFFICE } from '@dalguji/core/roles.js';
import { OrderFormScreen } from './OrderFormScreen.js';
import { OrderNeedsScreen } from './OrderNeedsScreen.js';
import { OrderScreen } from './OrderScreen.js';
import { OrdersScreen } from './OrdersScreen.js';

export const screens = [
  { name: 'Orders', component: OrdersScreen, roles: OFFICE },
  { name: 'OrderForm', component: OrderFormScreen, roles: OFFICE },
  { name: 'Order', component: OrderScreen, roles: OFFICE },
  { name: 'OrderNeeds', component: OrderNeedsScreen, roles: OFFICE },
];
