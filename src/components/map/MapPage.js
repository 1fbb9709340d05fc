import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../hooks/useDevice.js';
import { colors } from '../../theme/tokens.js';
import { EmptyState } from '../index.js';

/** Sends a command whenever it changes, and again whenever the page has loaded anew. */
function useCommand({ webView, loads }, type, details) {
  const message = details && JSON.stringify({ type, ...details });
  useEffect(() => {
    if (loads > 0 && message) {
      webView.current?.postMessage(message);
    }
  }, [webView, loads, message]);
}

/**
 * The bundled map page. `scene` is {lines, markers}, `position` a marker, and `view`
 * the {points, zoom} to frame. `onMove` reports where the user has moved the map to.
 */
export function MapPage({ scene, position, view, inset, onPress, onMove }) {
  const { t } = useTranslation();
  const { config, views } = useDevice();
  const webView = useRef(null);
  const [loads, setLoads] = useState(0);
  const [restarts, setRestarts] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const page = { webView, loads };
  useCommand(page, 'layout', {
    top: 0,
    bottom: 0,
    ...inset,
    credit: t('map.credit'),
  });
  useCommand(page, 'view', view);
  useCommand(page, 'scene', scene);
  useCommand(page, 'position', { marker: position });

  function receive({ nativeEvent }) {
    const { type, id, centre } = JSON.parse(nativeEvent.data);
    return type === 'pressed' ? onPress?.(id) : onMove?.(centre);
  }

  // The system may end the page's process while a navigation app is in front.
  const restart = () => setRestarts(count => count + 1);

  if (hasFailed) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('map.unavailable.title')}
        message={t('map.unavailable.message')}
      />
    );
  }
  return (
    <views.WebView
      key={restarts}
      ref={webView}
      source={{ uri: config.mapUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={config.mapFolder}
      nestedScrollEnabled
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      onLoadEnd={() => setLoads(count => count + 1)}
      onMessage={receive}
      onError={() => setHasFailed(true)}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      accessibilityLabel={t('map.label')}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.field },
});
