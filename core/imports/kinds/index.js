import { balances } from './balances.js';
import { clients } from './clients.js';
import { orders } from './orders.js';
import { prices } from './prices.js';
import { products } from './products.js';
import { stock } from './stock.js';

export const kinds = { orders, products, clients, prices, stock, balances };
