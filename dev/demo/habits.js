import { toQty } from '@dalguji/core/amounts.js';
import { daysBetween } from '@dalguji/core/days.js';
import { WHOLESALER } from '../town/addresses.js';
import { DRIVERS } from './team.js';

// At the door by one of three methods, by transfer once a week, or seldom.
const WAYS_TO_PAY = 'weekly cash weekly slow card weekly transfer'.split(' ');
const DAYS_BETWEEN_ORDERS = [2, 2, 3, 2, 4];

// These have not ordered for a while, which the calendar points out.
const GONE_QUIET = ['골목국수', '카페 여울', '강변호프'];
const QUIET_DAYS = 9;

const bearingOf = ({ lat, lng }) =>
  Math.atan2(lat - WHOLESALER.lat, lng - WHOLESALER.lng);

export const dealsIn = (client, product) =>
  client.families.includes(product.family);

/** Gives each customer a rhythm, a basket, a way to pay and a third of the town. */
export function withHabits(customers, products, chance) {
  const aroundTown = customers.toSorted((a, b) => bearingOf(a) - bearingOf(b));
  const perDriver = customers.length / DRIVERS.length;

  return customers.map((customer, index) => ({
    ...customer,
    index,
    driver: DRIVERS[Math.floor(aroundTown.indexOf(customer) / perDriver)],
    pays: WAYS_TO_PAY[index % WAYS_TO_PAY.length],
    ordersEvery: DAYS_BETWEEN_ORDERS[index % DAYS_BETWEEN_ORDERS.length],
    basket: chance.someOf(
      products.filter(product => dealsIn(customer, product)),
      8,
    ),
  }));
}

export function isDue(customer, day, today) {
  const daysAgo = daysBetween(day, today);
  if (GONE_QUIET.includes(customer.name) && daysAgo < QUIET_DAYS) {
    return false;
  }
  return (daysAgo + customer.index) % customer.ordersEvery === 0;
}

export const isRegular = customer => !GONE_QUIET.includes(customer.name);

function usualQty({ unit, usualUnits }, chance) {
  const units = (usualUnits * chance.between(60, 150)) / 100;
  const step = unit === 'kg' ? 0.5 : 1;
  return toQty(Math.round(units / step) * step);
}

/** A few things from the customer's basket, as {product, qty}. */
export const usualLines = (customer, chance) =>
  chance
    .someOf(customer.basket, chance.between(2, 5))
    .map(product => ({ product, qty: usualQty(product, chance) }));
