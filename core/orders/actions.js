import { addOrder, editOrder } from './orders.js';
import {
  cancelOrders,
  confirmOrders,
  moveOrders,
  reopenOrders,
} from './states.js';

export const actions = [
  addOrder,
  editOrder,
  confirmOrders,
  cancelOrders,
  reopenOrders,
  moveOrders,
];
