import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme/tokens.js';
import { IconButton } from '../index.js';
import { MapPage } from './MapPage.js';
import { positionMarker, routeScene } from './routeScene.js';

const STREET_ZOOM = 16;

/** The corners of the box around everything in the scene, or null if it is empty. */
function cornersOf({ lines, markers }) {
  const points = [...markers, ...lines.flatMap(line => line.points)];
  const corner = pick =>
    points.reduce(
      (best, { lat, lng }) => ({
        lat: pick(best.lat, lat),
        lng: pick(best.lng, lng),
      }),
      points[0],
    );
  return points.length > 0 ? [corner(Math.min), corner(Math.max)] : null;
}

/**
 * Routes with their numbered stops. It shows all of them until the user moves the
 * map or has it follow the position. `inset` is what cards cover of its edges.
 */
export function RouteMap({
  routes,
  position,
  onStopPress,
  onLocate,
  inset,
  style,
}) {
  const { t } = useTranslation();
  const [focus, setFocus] = useState('routes');
  const scene = useMemo(() => routeScene(routes, t), [routes, t]);
  const corners = useMemo(() => cornersOf(scene), [scene]);
  const points = {
    routes: corners,
    position: position && [position],
    user: null,
  }[focus];
  const canLocate = Boolean(position || onLocate);
  // Keeps stops out from under the locate button, or else the credit.
  const clearance = canLocate ? sizes.touch : space.sm;

  async function follow() {
    setFocus('position');
    if (!position) {
      await onLocate();
    }
  }

  return (
    <View style={[styles.map, style]}>
      <MapPage
        scene={scene}
        position={position && positionMarker(position, t)}
        view={points && { points, zoom: STREET_ZOOM, clearance }}
        inset={inset}
        onPress={onStopPress}
        onMove={() => setFocus('user')}
      />
      <View style={[styles.buttons, { marginBottom: inset?.bottom }]}>
        {focus !== 'routes' && (
          <IconButton
            raised
            icon={Maximize}
            label={t('map.showAll')}
            onPress={() => setFocus('routes')}
          />
        )}
        {canLocate && (
          <IconButton
            raised
            icon={LocateFixed}
            label={t('map.locate')}
            onPress={follow}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.field },
  buttons: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    gap: space.md,
  },
});
