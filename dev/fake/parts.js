import { RateLimiterMemory } from 'rate-limiter-flexible';

const matches = (row, fields) =>
  Object.entries(fields).every(([name, value]) => row[name] === value);

const latestFirst = field => (a, b) => b[field].localeCompare(a[field]);

function createTable() {
  let rows = [];
  const where = fields => rows.filter(row => matches(row, fields));
  const copies = fields => where(fields).map(row => ({ ...row }));
  return {
    all: copies,
    first: fields => copies(fields)[0] ?? null,
    add: row => rows.push({ ...row }),
    addOnce: (key, row) => where(key).length === 0 && rows.push({ ...row }) > 0,
    update: (fields, changes) =>
      where(fields).forEach(row => Object.assign(row, changes)),
    remove(fields) {
      const before = rows.length;
      rows = rows.filter(row => !matches(row, fields));
      return rows.length < before;
    },
  };
}

const createCodes = table => ({
  async save(code) {
    table.remove({ email: code.email });
    table.add(code);
  },
  async countAttempt(email) {
    const code = table.first({ email });
    table.update({ email }, { attempts: code?.attempts + 1 });
    return table.first({ email });
  },
  take: async (email, codeHash) => table.remove({ email, codeHash }),
});

const createSessions = table => ({
  add: async session => table.add(session),
  find: async tokenHash => table.first({ tokenHash }),
  extend: async (tokenHash, expiresAt) =>
    table.update({ tokenHash }, { expiresAt }),
  removeWhere: async fields => table.remove(fields),
  removeOthers: async (email, tokenHash) =>
    table
      .all({ email })
      .filter(session => session.tokenHash !== tokenHash)
      .forEach(table.remove),
});

const createAccounts = table => ({
  find: async email => table.first({ email }),
  anyIn: async businessId => Boolean(table.first({ businessId })),
  addOnce: async account => table.addOnce({ email: account.email }, account),
  remove: async email => table.remove({ email }),
});

const createDeletions = table => ({
  add: async id => table.addOnce({ id }, { id }),
  has: async id => Boolean(table.first({ id })),
});

const createInvites = table => ({
  add: async invite => table.add(invite),
  findByCode: async code => table.first({ code }),
  list: async businessId =>
    table.all({ businessId }).sort(latestFirst('expiresAt')),
  remove: async (businessId, id) => table.remove({ businessId, id }),
});

const createFiles = table => ({
  addOnce: async file =>
    table.addOnce({ businessId: file.businessId, id: file.id }, file),
  find: async (businessId, id) => table.first({ businessId, id }),
});

function createBackups(table, pages) {
  const finished = fields => table.all(fields).filter(row => row.sizeBytes);
  return {
    begin: async backup =>
      table.addOnce({ businessId: backup.businessId, id: backup.id }, backup),
    addPage: async page => pages.add(page),
    finish: async (businessId, id, ending) =>
      table.update({ businessId, id }, ending),
    has: async (businessId, id) => Boolean(table.first({ businessId, id })),
    list: async businessId =>
      finished({ businessId }).sort(latestFirst('createdAt')),
    find: async (businessId, id) => finished({ businessId, id })[0] ?? null,
    findPage: async (businessId, backupId, number) =>
      pages.first({ businessId, backupId, number }),
    async remove(businessId, id) {
      table.remove({ businessId, id });
      pages.remove({ businessId, backupId: id });
    },
  };
}

/** The memory form of server/src/store/parts.js. */
export function createFakeParts() {
  const tables = Array.from({ length: 7 }, createTable);
  const [codes, sessions, accounts, invites, files, backups, pages] = tables;

  return {
    codes: createCodes(codes),
    sessions: createSessions(sessions),
    accounts: createAccounts(accounts),
    deletions: createDeletions(createTable()),
    invites: createInvites(invites),
    files: createFiles(files),
    backups: createBackups(backups, pages),

    createRateLimiter: rate => new RateLimiterMemory(rate),

    async removeExpired(now) {
      const expiredIn = table =>
        table.all({}).filter(row => row.expiresAt && row.expiresAt <= now);
      for (const { businessId, id } of expiredIn(backups)) {
        pages.remove({ businessId, backupId: id });
      }
      tables.forEach(table => expiredIn(table).forEach(table.remove));
    },

    /** What PostgreSQL's foreign keys do when a business is deleted. */
    cascadeFrom: businessId =>
      tables.forEach(table => table.remove({ businessId })),

    async refreshStatistics() {},
    async checkForeignKeys() {},

    async ping() {},
  };
}
