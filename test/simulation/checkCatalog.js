import assert from 'node:assert/strict';

const COLLECTION_OF = { saveClients: 'clients', saveProducts: 'products' };

/** Unsent work may name any client or product that the server once took, so none may vanish. */
export function checkCatalog({ actions, answers }, books) {
  const wasAccepted = ({ id }) =>
    answers.some(answer => answer.id === id && answer.status === 'accepted');
  const saves = actions.filter(({ op }) => op in COLLECTION_OF);

  for (const { op, payload } of saves.filter(wasAccepted)) {
    const collection = COLLECTION_OF[op];
    for (const { id } of payload[collection]) {
      assert.ok(
        books[collection].some(row => row.id === id),
        `One of the ${collection} is gone for good`,
      );
    }
  }
}
