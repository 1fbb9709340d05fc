import { mapColors } from '../../theme/mapColors.js';

/** The colour in which the map draws the route at this index. */
export const routeColor = index =>
  mapColors.routes[index % mapColors.routes.length];
