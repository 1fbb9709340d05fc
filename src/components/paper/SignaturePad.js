import {
  extendStroke,
  SIGNATURE_BOX,
  startStroke,
} from '@dalguji/core/paper/signature.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme/tokens.js';
import { AppText } from '../index.js';
import { Signature } from './Signature.js';

const always = () => true;
const never = () => false;

/** A box to sign in with a finger. `setPath` is a state setter of the path data. */
export function SignaturePad({ path, setPath }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(SIGNATURE_BOX.width);

  function draw(step, { locationX, locationY }) {
    const scale = SIGNATURE_BOX.width / width;
    setPath(drawn =>
      step(drawn, { x: locationX * scale, y: locationY * scale }),
    );
  }

  return (
    <View
      aria-label={t('printing.signature.pad')}
      style={styles.pad}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={always}
      onResponderTerminationRequest={never}
      onResponderGrant={event => draw(startStroke, event.nativeEvent)}
      onResponderMove={event => draw(extendStroke, event.nativeEvent)}
    >
      <View style={styles.baseline}>
        {path ? null : (
          <AppText variant="secondary" align="center">
            {t('printing.signature.hint')}
          </AppText>
        )}
      </View>
      {path ? <Signature path={path} height="100%" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderRadius: radius.card,
    backgroundColor: colors.field,
    pointerEvents: 'box-only',
  },
  baseline: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: space.xl,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
});
