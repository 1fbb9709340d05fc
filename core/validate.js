import { Problem } from './Problem.js';

const PROBLEM_CODE = /^\w+\.\w+$/;

/** The value as the schema cleans it, or a Problem that names its first bad field. */
export function validate(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (success) {
    return data;
  }
  const [{ message, path }] = error.issues;
  const code = PROBLEM_CODE.test(message) ? message : 'common.invalid';
  throw new Problem(code, { field: path.join('.') });
}
