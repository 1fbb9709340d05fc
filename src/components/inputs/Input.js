import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../theme/tokens.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { BareInput } from './BareInput.js';
import { Labelled } from './Labelled.js';

/**
 * A labelled text box. It hands on exactly what was typed: trimming or
 * re-casing as one types would break a Hangul syllable that is being composed.
 */
export function Input({
  label,
  hideLabel,
  hint,
  error,
  grow,
  icon,
  unit,
  trailing,
  value,
  onChange,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, hideLabel, hint, error, grow }}>
      <Row
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
      >
        {icon && <Icon icon={icon} />}
        <BareInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.figures && styles.figures,
            style,
          ]}
          {...inputProps}
        />
        {unit ? (
          <AppText tone="neutral" numberOfLines={1}>
            {unit}
          </AppText>
        ) : null}
        {trailing ? (
          <Row gap="none" style={styles.trailing}>
            {trailing}
          </Row>
        ) : null}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand, backgroundColor: colors.card },
  wrong: { borderColor: tones.error.ink },
  input: { flex: 1 },
  multiline: {
    minHeight: 88,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  figures: { textAlign: 'right' },
  trailing: { marginRight: -space.sm },
});
