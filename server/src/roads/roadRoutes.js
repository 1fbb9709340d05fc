import * as field from '@dalguji/core/fields.js';
import { OFFICE } from '@dalguji/core/roles.js';
import { MAX_ADDRESSES } from '@dalguji/core/routing/limits.js';
import { planRequest, routeRequest } from '@dalguji/core/routing/requests.js';
import { validate } from '@dalguji/core/validate.js';
import { Router } from 'express';
import { z } from 'zod';
import { allow } from '../http/allow.js';

const oneAddress = z.object({ address: field.text(200) });
const manyAddresses = z.object({
  addresses: field.listOf(field.text(200), MAX_ADDRESSES),
});

export function roadRoutes({ roads, clock }) {
  const router = Router();
  const leavingNow = body => ({ departAt: clock.now().toISOString(), ...body });

  router.post('/route', async (req, res) => {
    res.json(await roads.route(validate(routeRequest, leavingNow(req.body))));
  });

  router.post('/plan', allow(OFFICE), async (req, res) => {
    res.json(await roads.plan(validate(planRequest, leavingNow(req.body))));
  });

  router.post('/geocode', async (req, res) => {
    const { address } = validate(oneAddress, req.body);
    res.json(await roads.geocode(address));
  });

  router.post('/geocode/neighbourhood', async (req, res) => {
    const { address } = validate(oneAddress, req.body);
    res.json(await roads.neighbourhoodOf(address));
  });

  router.post('/geocode/batch', allow(OFFICE), async (req, res) => {
    const { addresses } = validate(manyAddresses, req.body);
    const places = [];
    for (const address of addresses) {
      places.push(await roads.geocode(address));
    }
    res.json({ places });
  });

  return router;
}
