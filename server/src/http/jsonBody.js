import express from 'express';
import { Problem } from '@dalguji/core/Problem.js';
import { MAX_FORM_BYTES, MAX_JSON_BYTES, MAX_JSON_DEPTH } from '../limits.js';

/** JSON.parse takes any depth, but JSON.stringify and PostgreSQL overflow on it. */
function isTooDeep(value, depthLeft = MAX_JSON_DEPTH) {
  if (value === null || typeof value !== 'object') {
    return false;
  }
  return (
    depthLeft === 0 ||
    Object.values(value).some(inner => isTooDeep(inner, depthLeft - 1))
  );
}

function refuseDeepBody(req, _res, next) {
  if (isTooDeep(req.body)) {
    throw new Problem('common.invalid');
  }
  next();
}

const upTo = limit => [express.json({ limit }), refuseDeepBody];

/** Reads the few fields of a form: all that someone outside a business may send. */
export const formBody = upTo(MAX_FORM_BYTES);

export const jsonBody = upTo(MAX_JSON_BYTES);
