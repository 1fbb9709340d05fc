import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../text/AppText.js';

export function FilterChips({ options, value, onChange }) {
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, isChosen && styles.chosen]}>
                <AppText variant="label" onBrand={isChosen} align="center">
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginVertical: -space.xs },
  chips: { gap: space.sm },
  target: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
});
