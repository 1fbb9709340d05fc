export const attentionCollections = {
  // Refused actions and flagged facts, waiting for someone to look.
  attention: {
    kind: 'text', // refused, flagged
    code: 'text',
    details: 'json',
    op: 'text',
    payload: 'json',
    refCollection: 'text',
    refId: 'text',
    userId: 'text',
    at: 'time',
    state: 'text', // open, applied, dismissed
    resolvedBy: 'text',
  },
};
