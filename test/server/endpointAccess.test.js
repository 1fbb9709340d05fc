import { anId } from '../builders.js';
import { aSharedServer } from './sharedServer.js';
import { BUSINESS_DETAILS } from './startServer.js';
import { deactivate } from './trade.js';

const OWNER = ['owner'];
const OFFICE = [...OWNER, 'clerk'];
const MEMBERS = [...OFFICE, 'driver'];
const SIGNED_IN = [...MEMBERS, 'deactivated', 'newcomer'];
const ANYONE = [...SIGNED_IN, 'madeUpToken', 'noToken'];

const ADMITTED = {
  'GET /health': ANYONE,
  'POST /auth/code': ANYONE,
  'POST /auth/verify': ANYONE,
  'GET /account-deletion': ANYONE,
  'POST /account-deletion': ANYONE,
  'POST /auth/sign-out': SIGNED_IN,
  'POST /auth/sign-out-others': SIGNED_IN,
  'POST /business': SIGNED_IN,
  'POST /join': SIGNED_IN,
  'DELETE /account': SIGNED_IN,
  'POST /sync/push': [...MEMBERS, 'deactivated'],
  'GET /sync/pull': MEMBERS,
  'POST /files': MEMBERS,
  'GET /files/:id': MEMBERS,
  'POST /route': MEMBERS,
  'POST /geocode': MEMBERS,
  'POST /geocode/neighbourhood': MEMBERS,
  'POST /geocode/batch': OFFICE,
  'POST /plan': OFFICE,
  'DELETE /business': OWNER,
  'GET /invites': OWNER,
  'POST /invites': OWNER,
  'DELETE /invites/:id': OWNER,
  'GET /backups': OWNER,
  'POST /backups': OWNER,
  'GET /backups/:id': OWNER,
  'DELETE /backups/:id': OWNER,
  'GET /backups/:id/losses': OWNER,
  'POST /backups/:id/restore': OWNER,
};

const server = aSharedServer();

async function everyKindOfCaller() {
  const team = await server.aTeam();
  const deactivated = await server.anEmployee(team.owner, 'owner');
  await deactivate(server, team.owner, deactivated);
  return {
    ...team,
    deactivated,
    newcomer: await server.signIn(),
    madeUpToken: { token: 'made-up' },
    noToken: undefined,
  };
}

test('every endpoint is in the table above', () => {
  expect(server.endpoints().sort()).toEqual(Object.keys(ADMITTED).sort());
});

test.each(Object.entries(ADMITTED))(
  '%s admits only %j',
  async (endpoint, expected) => {
    const admitted = [];
    for (const [kind, person] of Object.entries(await everyKindOfCaller())) {
      const { status } = await server.call(
        person,
        endpoint.replace(':id', anId()),
      );
      if (status !== 401 && status !== 403) {
        admitted.push(kind);
      }
    }

    expect(admitted).toEqual(expected);
  },
);

describe("with the ids of someone else's things", () => {
  let team;
  let stranger;
  let ids;

  beforeAll(async () => {
    team = await server.aTeam();
    stranger = await server.anOwner();
    const api = () => server.as(team.owner);
    const file = await api()
      .post('/files')
      .query({ id: anId() })
      .type('png')
      .send(Buffer.from('photo'));
    const backup = await api().post('/backups');
    const invite = await server.anInvite(team.owner);
    ids = { files: file.body.id, backups: backup.body.id, invites: invite.id };
  });

  const withId = endpoint =>
    endpoint.replace(/(\w+)\/:id/, (_match, kind) => `${kind}/${ids[kind]}`);

  test.each(Object.keys(ADMITTED).filter(endpoint => endpoint.includes(':id')))(
    'the owner of another business finds nothing at %s',
    async endpoint => {
      const reply = await server
        .call(stranger, withId(endpoint))
        .send({ confirmation: BUSINESS_DETAILS.name });

      expect(reply.status).toBe(404);
    },
  );

  test.each(['invites', 'backups'])(
    "another business's %s are not in the list",
    async kind => {
      const { body } = await server.as(stranger).get(`/${kind}`);

      expect(body[kind]).toEqual([]);
    },
  );

  test('a driver finds no file that is not his own', async () => {
    const reply = await server.call(team.driver, withId('GET /files/:id'));

    expect(reply.status).toBe(404);
  });
});
