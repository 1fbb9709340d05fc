import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../theme/tokens.js';
import { IconButton } from '../buttons/IconButton.js';
import { Touchable } from '../buttons/Touchable.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { Labelled } from './Labelled.js';

/** Shows what was chosen, and opens the place where it is chosen. */
export function PickerButton({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  disabled,
  ...labelled
}) {
  const { t } = useTranslation();
  const { label, error } = labelled;
  const canClear = Boolean(onClear && text);

  function open() {
    Keyboard.dismiss();
    return onPress();
  }

  return (
    <Labelled {...labelled}>
      <Row gap="none" style={[styles.box, Boolean(error) && styles.wrong]}>
        <Touchable
          label={label}
          aria-valuetext={text ?? undefined}
          disabled={disabled}
          onPress={open}
          style={styles.button}
        >
          {icon && <Icon icon={icon} size={18} />}
          <AppText
            variant={text ? 'strong' : 'body'}
            tone={text ? undefined : 'neutral'}
            grow
            numberOfLines={2}
          >
            {text || (placeholder ?? t('common.choose'))}
          </AppText>
          {!canClear && <Icon icon={ChevronDown} tone="brand" size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            tone="neutral"
            label={t('common.clearNamed', { label })}
            onPress={onClear}
          />
        )}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: tones.error.ink },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    minHeight: sizes.control - 2,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
});
