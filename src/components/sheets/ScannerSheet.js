import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice.js';
import { usePermission } from '../../hooks/usePermission.js';
import { usePress } from '../../hooks/usePress.js';
import { colors, radius } from '../../theme/tokens.js';
import { AppText } from '../text/AppText.js';
import { Sheet } from './Sheet.js';

function Viewfinder({ onScan, onClose }) {
  const { t } = useTranslation();
  const { Scanner } = useDevice().views;
  const askForCamera = usePermission('camera');
  const [isAllowed, setAllowed] = useState(false);
  const hasScanned = useRef(false);

  const { press: ask } = usePress(async () =>
    (await askForCamera()) ? setAllowed(true) : onClose(),
  );
  const askOnOpening = useEffectEvent(ask);
  useEffect(() => {
    askOnOpening();
  }, []);

  // The camera reports a code many times a second for as long as it sees it.
  function takeFirst(code) {
    if (!hasScanned.current) {
      hasScanned.current = true;
      onClose();
      onScan(code);
    }
  }

  return (
    <Sheet
      visible={isAllowed}
      title={t('common.scanner.title')}
      onClose={onClose}
    >
      <View style={styles.camera}>
        <Scanner onScan={takeFirst} />
      </View>
      <AppText tone="neutral" align="center">
        {t('common.scanner.hint')}
      </AppText>
    </Sheet>
  );
}

/** Asks for the camera if need be, reads one barcode and closes. */
export function ScannerSheet({ visible, onScan, onClose }) {
  const { press: scan } = usePress(onScan);
  return visible ? <Viewfinder onScan={scan} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  camera: {
    height: 300,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.brandDark,
  },
});
