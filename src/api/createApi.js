import { Problem } from '@dalguji/core/Problem.js';
import axios from 'axios';

export const TIMEOUT_MS = 15_000;

function problemOf({ response }) {
  if (!response) {
    return new Problem('common.offline');
  }
  const { code = 'common.serverError', details } = response.data?.error ?? {};
  return Object.assign(new Problem(code, details), { status: response.status });
}

// axios hands over as text what it cannot parse: a reply that was cut short, or
// a proxy's own page. Taken for success, it would mark an unsent photo as sent.
function requireJson(response) {
  if (response.data && typeof response.data === 'string') {
    throw new Problem('common.offline');
  }
  return response;
}

/**
 * The app's one way to the server. Calls carry the session's token unless they
 * bring their own, and fail with a Problem. `onRefused(problem)` is called when
 * the server no longer accepts the session.
 */
export function createApi({ baseURL, getToken, onRefused }) {
  const api = axios.create({ baseURL, timeout: TIMEOUT_MS });
  const sessionHeader = () => `Bearer ${getToken()}`;

  api.interceptors.request.use(request => {
    if (getToken()) {
      request.headers.Authorization ??= sessionHeader();
    }
    return request;
  });

  api.interceptors.response.use(requireJson, error => {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    const problem = problemOf(error);
    const isRefusal = problem.status === 401 || problem.status === 403;
    if (isRefusal && error.config.headers.Authorization === sessionHeader()) {
      onRefused(problem);
    }
    throw problem;
  });

  return api;
}
