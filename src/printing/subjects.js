import { documentSlip, paymentSlip } from '@dalguji/core/paper/receiptSlips.js';
import {
  loadingSlip,
  roundSummarySlip,
} from '@dalguji/core/paper/roundSlips.js';
import {
  documentPaper,
  listPapers,
  paymentPaper,
} from '../db/queries/papers.js';
import { loadingSheet, roundSummary } from '../db/queries/round.js';

const SUBJECTS = {
  document: { read: documentPaper, slipOf: documentSlip },
  payment: { read: paymentPaper, slipOf: paymentSlip },
  loadingSheet: {
    read: (db, { id }) => loadingSheet(db, { listId: id }),
    slipOf: loadingSlip,
  },
  roundSummary: {
    read: (db, { id }) => roundSummary(db, { listId: id }),
    slipOf: roundSummarySlip,
  },
  listStatements: { read: listPapers },
};

/** What there is to print about {kind, id}: its description, and its slip if any. */
export async function readSubject(db, subject) {
  const { read, slipOf } = SUBJECTS[subject.kind];
  const content = subject.id ? await read(db, subject) : null;
  return content ? { content, slip: slipOf?.(content) } : {};
}

/** The slip alone, for a screen. What has none is not read until it is shared. */
export async function readSlip(db, subject) {
  return SUBJECTS[subject.kind].slipOf && (await readSubject(db, subject)).slip;
}
