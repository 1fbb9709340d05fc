import { z } from 'zod';

/** A signature is SVG path data: whole numbers inside this box. */
export const SIGNATURE_BOX = { width: 300, height: 120 };

export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;

const MAX_LENGTH = 12_000;

export const signatureField = z
  .string('common.required')
  .max(MAX_LENGTH, 'common.tooLong')
  .regex(/^M[ML\d ]+$/, 'common.invalid');

const within = (value, max) => Math.round(Math.min(Math.max(value, 0), max));

const pointText = ({ x, y }) =>
  `${within(x, SIGNATURE_BOX.width)} ${within(y, SIGNATURE_BOX.height)}`;

// The pen runs dry at the limit, so a long scribble cannot get a sale refused.
const append = (path, step) =>
  path.endsWith(step) || path.length + step.length > MAX_LENGTH
    ? path
    : path + step;

/** Puts the pen down. The line to the same point makes a tap leave a dot. */
export const startStroke = (path, point) =>
  append(path, `M${pointText(point)}L${pointText(point)}`);

export const extendStroke = (path, point) =>
  append(path, `L${pointText(point)}`);
