import {
  answers,
  isPush,
  losesReply,
  losesRequest,
  repeatsRequest,
} from '../sync/lines.js';

const clear = send => send();

// Lets the phone finish writing the page before, so that a seed always plays alike.
const afterPendingWrites = () => new Promise(setImmediate);

/** The network of one run. Each sync gets a line of its own from it. */
export function createNetwork({ chance, journal }) {
  const stragglers = [];

  // The phone gives up, and the request reaches the server much later after all.
  function delaysRequest(send, request) {
    stragglers.push(send);
    return losesRequest(send, request);
  }

  const MISHAPS = [
    [2, losesRequest],
    [3, losesReply],
    [2, repeatsRequest],
    [2, delaysRequest],
    [1, answers(500)],
  ];

  function aLine(treat) {
    const requests = [];
    const line = (send, request) => {
      const deliver = () => journal.deliver(send, request);
      requests.push(afterPendingWrites().then(() => treat(deliver, request)));
      return requests.at(-1);
    };
    line.finished = () => Promise.allSettled(requests);
    return line;
  }

  return {
    aGoodLine: () => aLine(clear),

    /** `meanwhile` is what else goes on while a request is on its way. */
    aBadLine: (meanwhile = async () => {}) =>
      aLine(async (send, request) => {
        await meanwhile();
        // A pull is many requests, so each of them is luckier than a push.
        const luck = [isPush(request) ? 10 : 40, clear];
        return chance.weighted([luck, ...MISHAPS])(send, request);
      }),

    async deliverStraggler() {
      await stragglers
        .shift()?.()
        .catch(() => {});
    },
  };
}
