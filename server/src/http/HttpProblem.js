import { Problem } from '@dalguji/core/Problem.js';

/** A Problem whose reply has a status other than 400. */
export class HttpProblem extends Problem {
  constructor(status, code, details) {
    super(code, details);
    this.status = status;
  }
}

export const notFound = () => new HttpProblem(404, 'common.notFound');
