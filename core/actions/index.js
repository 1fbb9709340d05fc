import { actions as attention } from '../attention/actions.js';
import { actions as books } from '../books/actions.js';
import { actions as catalog } from '../catalog/actions.js';
import { actions as deliveries } from '../deliveries/actions.js';
import { actions as imports } from '../imports/actions.js';
import { actions as orders } from '../orders/actions.js';
import { actions as tax } from '../tax/actions.js';
import { actions as team } from '../team/actions.js';

const all = [
  attention,
  books,
  catalog,
  deliveries,
  imports,
  orders,
  tax,
  team,
].flat();

/** Everything a user can do to the business's data, by op. */
export const actionsByOp = new Map(all.map(action => [action.op, action]));
