import { codeFields } from '@dalguji/core/team/signIn.js';
import { validate } from '@dalguji/core/validate.js';

// For a token that is not the app's session: a newcomer's, or one that was left.
const as = ({ token }) => ({ headers: { Authorization: `Bearer ${token}` } });

export async function requestCode(api, { email, language }) {
  const { data } = await api.post('/auth/code', { email, language });
  return data;
}

export async function verifyCode(api, guess) {
  const { data } = await api.post('/auth/verify', validate(codeFields, guess));
  return data;
}

export async function createBusiness(api, session, fields) {
  const { data } = await api.post('/business', fields, as(session));
  return data;
}

export async function joinBusiness(api, session, fields) {
  const { data } = await api.post('/join', fields, as(session));
  return data;
}

export async function endSession(api, session) {
  await api.post('/auth/sign-out', {}, as(session));
}

export async function deleteAccountOf(api, session) {
  await api.delete('/account', as(session));
}
