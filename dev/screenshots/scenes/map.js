import { newId } from '../../../src/db/newId.js';

const screen = 'ClientPin';

const aLocatedClient = phone =>
  phone.first(
    'SELECT id AS clientId FROM clients WHERE lat IS NOT NULL ORDER BY name',
  );

const aClientAt = (name, address) => async phone => {
  const client = { id: newId(), name, type: 'customer', address };
  await phone.perform('saveClients', { clients: [client] });
  return { clientId: client.id };
};

export const scenes = [
  { name: 'pin', screen, params: aLocatedClient },
  {
    name: 'pin-unlocated',
    screen,
    params: aClientAt('새봄반찬 중앙시장 2호점', '중앙시장 나동 12호'),
  },
  {
    name: 'pin-neighbourhood',
    screen,
    params: aClientAt('솔빛상회', '가람시 서구 솔빛동 31-5'),
  },
];
