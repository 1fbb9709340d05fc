import axios from 'axios';
import { Agent } from 'node:http';

/**
 * An axios for a server of our own. It keeps no connection open, since a busy
 * machine can reuse one just as the server closes it.
 */
export const localClient = (baseURL, options) =>
  axios.create({ baseURL, proxy: false, httpAgent: new Agent(), ...options });
