import { newId } from '../../../src/db/newId.js';

export const scenes = [
  {
    name: 'pin',
    screen: 'ClientPin',
    params: async phone => {
      const client = await phone.first(
        'SELECT id FROM clients WHERE lat IS NOT NULL ORDER BY name',
      );
      return { clientId: client.id };
    },
  },
  {
    name: 'pin-unlocated',
    screen: 'ClientPin',
    params: async phone => {
      const client = {
        id: newId(),
        name: '새봄반찬 중앙시장 2호점',
        type: 'customer',
        address: '중앙시장 나동 12호',
      };
      await phone.perform('saveClients', { clients: [client] });
      return { clientId: client.id };
    },
  },
];
