// The searches keep a processor busy, so the server runs them on worker threads.
export { orderStops } from '@dalguji/core/routing/search/orderStops.js';
export { shareStops } from '@dalguji/core/routing/search/shareStops.js';
