import { archiveClient, deleteClient, saveClients } from './clients.js';
import { locateClients, pinClient } from './locations.js';
import { setClientPrices } from './prices.js';
import { archiveProduct, deleteProduct, saveProducts } from './products.js';

export const actions = [
  saveProducts,
  archiveProduct,
  deleteProduct,
  saveClients,
  archiveClient,
  deleteClient,
  locateClients,
  pinClient,
  setClientPrices,
];
