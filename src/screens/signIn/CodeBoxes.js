import { CODE_LENGTH, codeIn } from '@dalguji/core/team/signIn.js';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, Row } from '../../components/index.js';
import { colors, radius, sizes, tones } from '../../theme/tokens.js';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

/**
 * A box for each digit, drawn under one real field, so that autofill, paste,
 * backspace and screen readers work as they do anywhere else.
 */
export function CodeBoxes({ label, value, onChange, hasError }) {
  return (
    <View>
      <Row aria-hidden>
        {PLACES.map(place => (
          <View
            key={place}
            style={[
              styles.box,
              place === value.length && styles.next,
              hasError && styles.wrong,
            ]}
          >
            <AppText variant="title">{value[place]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(codeIn(text))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.field]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  next: {
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: tones.error.ink },
  // iOS gives no touches, and so no Paste menu, to a view that is wholly clear.
  field: { opacity: 0.02, color: colors.card },
});
