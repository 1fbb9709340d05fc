// What may be asked of the router, checked on the phone and again on the server.
import { z } from 'zod';
import * as field from '../fields.js';
import { MAX_PLAN_DRIVERS, MAX_PLAN_STOPS, MAX_STOPS } from './limits.js';

const { optional } = field;

const point = z.object({ lat: field.lat, lng: field.lng }, 'map.noStart');

const stop = z.object({
  id: field.rowId,
  lat: optional(field.lat),
  lng: optional(field.lng),
  receiveFrom: optional(field.clock),
  receiveUntil: optional(field.clock),
  usualDriverId: optional(field.rowId),
});

const differentOnes = (item, max, tooMany) =>
  z
    .array(item)
    .max(max, tooMany)
    .refine(items => new Set(items.map(({ id }) => id)).size === items.length);

const departure = {
  start: point,
  departAt: z.iso.datetime({ offset: true, error: 'common.badTime' }),
  returnToStart: z.boolean().default(false),
};

export const routeRequest = z.object({
  ...departure,
  end: optional(point),
  keepOrder: z.boolean().default(false),
  stops: differentOnes(stop, MAX_STOPS, 'map.tooManyStops'),
});

export const planRequest = z.object({
  ...departure,
  drivers: differentOnes(
    z.object({ id: field.rowId }),
    MAX_PLAN_DRIVERS,
    'map.tooManyDrivers',
  ).min(1, 'map.noDrivers'),
  stops: differentOnes(stop, MAX_PLAN_STOPS, 'map.tooManyOrders'),
});
