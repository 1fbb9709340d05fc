// What a bad network does to a request. See syncedPhone.js.
import { AxiosError } from 'axios';

export async function losesRequest(_send, request) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

export async function losesReply(send, request) {
  await send();
  return losesRequest(send, request);
}

/** A retry that overlaps the request it repeats. */
export async function repeatsRequest(send) {
  const [first, second] = [send(), send()];
  await Promise.allSettled([first, second]);
  return second;
}

export const answers = status => async (_send, request) => {
  const response = { status, data: '', headers: {} };
  throw new AxiosError(
    'Failed',
    AxiosError.ERR_BAD_RESPONSE,
    request,
    null,
    response,
  );
};

/** A proxy that answers with a page of its own, and calls that a success. */
export const showsAPage = async () => ({
  status: 200,
  data: '<h1>Back soon</h1>',
  headers: {},
});

export const isPush = request => request.url === '/sync/push';

/** A line that is `line` for pulls, from the given one on, and clear otherwise. */
export function onPulls(line, { from = 1 } = {}) {
  let pulls = 0;
  return (send, request) => {
    pulls += isPush(request) ? 0 : 1;
    return !isPush(request) && pulls >= from ? line(send, request) : send();
  };
}
