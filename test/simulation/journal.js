import { isPush } from '../sync/lines.js';

/** What the phones saved and what the server answered, kept apart from both. */
export function createJournal() {
  const actions = [];
  const answers = [];
  const failedStatuses = [];

  return {
    actions,
    answers,
    failedStatuses,

    noteAction(outboxRow) {
      actions.push({ ...outboxRow, payload: JSON.parse(outboxRow.payload) });
    },

    /** Delivers a request and notes the reply, whether or not a phone gets it. */
    async deliver(send, request) {
      try {
        const response = await send();
        if (isPush(request)) {
          answers.push(...JSON.parse(response.data).results);
        }
        return response;
      } catch (error) {
        failedStatuses.push(error.response?.status ?? error.code);
        throw error;
      }
    },
  };
}
