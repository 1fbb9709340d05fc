import assert from 'node:assert/strict';
import { spotPaymentIdOf } from '@dalguji/core/books/payments.js';

const BEFORE_RESTORE = 'sync.beforeRestore';

// The record that each kind of fact leaves behind, as [collection, id].
const RECORD_OF = {
  postSale: ({ id }) => ['documents', id],
  postPurchase: ({ id }) => ['documents', id],
  correctDocument: ({ id }) => ['documents', id],
  postReturn: ({ id }) => ['documents', id],
  completeStop: ({ sale }) => ['documents', sale.id],
  recordPayment: ({ id }) => ['payments', id],
};

// Stale state is not among these. `notFound` is a record that was itself refused.
const REASONS_TO_REFUSE_A_FACT = [
  BEFORE_RESTORE,
  'sync.deactivated',
  'common.notAllowed',
  'common.notFound',
  'round.alreadyDelivered',
  'round.paymentMissing',
];

function checkAnswersAgree(action, answers) {
  const distinct = new Set(
    answers
      .filter(({ reason }) => reason !== BEFORE_RESTORE)
      .map(answer => JSON.stringify(answer)),
  );
  assert.ok(answers.length > 0, `A ${action.op} was never answered`);
  assert.ok(
    distinct.size <= 1,
    `A ${action.op} has several outcomes: ${[...distinct]}`,
  );
}

function checkReason({ op }, { reason }) {
  const isBug =
    reason === 'sync.failed' ||
    (reason === 'sync.alreadyRecorded' && op !== 'applyAttention');
  // A return may find that its original is voided or already returned.
  const isFact = op in RECORD_OF && op !== 'postReturn';
  const isFair = !isFact || REASONS_TO_REFUSE_A_FACT.includes(reason);
  assert.ok(
    reason === null || (!isBug && isFair),
    `A ${op} was refused with ${reason}`,
  );
}

function checkEffect({ id, op, payload }, { status }, books) {
  const entry = books.attention.find(row => row.id === id);
  assert.equal(
    JSON.stringify(entry?.payload),
    status === 'refused' ? JSON.stringify(payload) : undefined,
    `Needs attention is wrong about a ${op} that was ${status}`,
  );
  if (op in RECORD_OF) {
    const [collection, recordId] = RECORD_OF[op](payload);
    // A stop's second report leaves only its payment.
    const isInBooks =
      books[collection].some(row => row.id === recordId) ||
      (entry?.op === 'completeStop' &&
        books.payments.some(row => row.id === spotPaymentIdOf(recordId)));
    assert.equal(
      isInBooks,
      status === 'accepted' || entry.state === 'applied',
      `The books are wrong about a ${op} that was ${status}`,
    );
  }
}

function checkNumbers({ actions, answers }, books) {
  const numberOf = new Map(
    books.documents.map(({ id, number }) => [id, number]),
  );
  const made = new Set();
  for (const { id, op, payload } of actions.filter(
    action => action.op in RECORD_OF,
  )) {
    const [, recordId] = RECORD_OF[op](payload);
    const given = answers.find(
      answer => answer.id === id && answer.number,
    )?.number;
    made.add(recordId);
    if (given) {
      assert.equal(
        numberOf.get(recordId) ?? given,
        given,
        'A document’s number changed',
      );
      // Also those that a restore took away, since they are on paper.
      numberOf.set(recordId, given);
    }
  }
  const numbers = [...numberOf.values()];
  assert.ok(
    books.documents.every(({ id }) => made.has(id.replace(/:return\d+$/, ''))),
    'A document came from nowhere',
  );
  assert.ok(!numbers.includes(null), 'A document has no number');
  assert.equal(
    new Set(numbers).size,
    numbers.length,
    'A number was given twice',
  );
}

/** Every action that a phone saved has exactly one outcome, and the books show it. */
export function checkOutcomes(journal, { books, epoch }) {
  for (const action of journal.actions) {
    const answers = journal.answers.filter(({ id }) => id === action.id);
    checkAnswersAgree(action, answers);
    answers.forEach(answer => checkReason(action, answer));
    if (action.epoch === epoch) {
      checkEffect(action, answers[0], books);
    } else if (answers.at(-1).reason === BEFORE_RESTORE) {
      const isParked = books.attention.some(({ id }) => id === action.id);
      assert.ok(isParked, `A ${action.op} from before the restore is lost`);
    }
  }
  checkNumbers(journal, books);
  const unexpected = journal.failedStatuses.filter(
    status => ![401, 403].includes(status),
  );
  assert.equal(unexpected.length, 0, `The server answered ${unexpected}`);
}
