import { Problem } from '@dalguji/core/Problem.js';
import pLimit from 'p-limit';
import { createMemoryBusiness } from './business.js';
import { createFakeParts } from './parts.js';

/** The memory form of server/src/store/index.js. */
export function createFakeStore() {
  const businesses = new Map();
  const parts = createFakeParts();
  const inTurn = pLimit(1);

  function findBusiness(id) {
    if (!businesses.has(id)) {
      throw new Problem('common.notFound');
    }
    return businesses.get(id);
  }

  async function keepIfDone(business, work) {
    const result = await work(business, parts);
    businesses.set(business.id, business);
    return result;
  }

  const findUser = async (businessId, userId) =>
    businesses.get(businessId)?.store.get('users', userId) ?? null;

  return {
    ...parts,

    createBusiness: (id, work) =>
      inTurn(() => keepIfDone(createMemoryBusiness({ id }), work)),

    writeBusiness: (id, work) =>
      inTurn(() => keepIfDone(findBusiness(id).copy(), work)),

    readBusiness: async (id, work) => work(findBusiness(id), parts),

    deleteBusiness: id =>
      inTurn(() => {
        businesses.delete(id);
        parts.cascadeFrom(id);
      }),

    businessIds: async () => [...businesses.keys()].sort(),

    async headOf(id) {
      const { epoch, version } = businesses.get(id) ?? {};
      return epoch ? { id, epoch, version } : null;
    },

    async findSession(tokenHash) {
      const session = await parts.sessions.find(tokenHash);
      return (
        session && {
          ...session,
          user: await findUser(session.businessId, session.userId),
        }
      );
    },

    findUser,
  };
}
