import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../text/AppText.js';
import { Labelled } from './Labelled.js';

/** One of a few options, all in view. None is chosen while `value` is null. */
export function Choice({ options, value, onChange, ...labelled }) {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} style={styles.group}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, isChosen && styles.chosen]}
            >
              <AppText variant="strong" onBrand={isChosen} align="center">
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    minWidth: sizes.largeButton,
    maxWidth: '100%',
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
});
