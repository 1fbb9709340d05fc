export const statements = [
  `CREATE TABLE attention (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT,
    code TEXT,
    details TEXT,
    op TEXT,
    payload TEXT,
    refCollection TEXT,
    refId TEXT,
    userId TEXT,
    at TEXT,
    state TEXT,
    resolvedBy TEXT
  )`,
  'CREATE INDEX attentionByState ON attention (state, kind DESC, at, id)',
  `CREATE INDEX attentionDealtWith ON attention (at, id)
    WHERE state <> 'open'`,
];
