import axios from 'axios';

/** The development server's own routes: logins, inbox, faults, PDFs. */
export const devApi = axios.create({ baseURL: '/dev' });

export async function fetchBytes(request) {
  const { data } = await devApi({ ...request, responseType: 'arraybuffer' });
  return new Uint8Array(data);
}
