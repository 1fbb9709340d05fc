import { startOf } from '@dalguji/core/deliveries/drafts.js';
import { RouteMap } from '../../components/map/RouteMap.js';

/** Saved lists or drafts on the map. `onStopPress` gets the stop itself. */
export function ListsMap({ lists, nextStop, onStopPress, ...map }) {
  const idOf = stop => stop.stopId ?? stop.orderId;
  const routes = lists.map(list => ({
    id: list.id,
    start: list.start ?? startOf(list),
    shape: list.route?.shape ?? list.shape,
    stops: list.stops.map((stop, index) => ({
      id: idOf(stop),
      lat: stop.lat,
      lng: stop.lng,
      name: stop.name,
      label: String(index + 1),
      state: stop === nextStop ? 'next' : stop.result,
    })),
  }));
  const press = id =>
    onStopPress?.(
      lists.flatMap(list => list.stops).find(stop => idOf(stop) === id),
    );
  return <RouteMap routes={routes} onStopPress={press} {...map} />;
}
