import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space, tones } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';

/** Swiping its child to the left uncovers a delete button, named `label`. */
export function SwipeToDelete({ label, onDelete, children }) {
  const { t } = useTranslation();
  const swipeable = useRef(null);

  function remove() {
    swipeable.current?.close();
    return onDelete();
  }

  const renderButton = () => (
    <Touchable
      label={label ?? t('common.delete')}
      onPress={remove}
      style={styles.button}
    >
      <Icon icon={Trash} onBrand />
      <AppText variant="chip" onBrand>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderButton}
      overshootRight={false}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  button: {
    width: 72,
    // Set in a little, so that no red shows around a closed row's corners.
    margin: space.xxs,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.card,
    backgroundColor: tones.error.ink,
  },
});
