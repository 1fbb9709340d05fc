import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { Sheet } from './Sheet.js';

function Option({ option: { label, hint, icon, tone }, isChosen, onPress }) {
  return (
    <Touchable
      label={label}
      aria-selected={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <Stack gap="none" grow>
        <AppText variant="strong" tone={tone}>
          {label}
        </AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </Stack>
      {isChosen && <Icon icon={Check} tone="brand" />}
    </Touchable>
  );
}

/** A short list of values or actions. Picking one closes it. */
export function OptionSheet({ options, value, onPick, ...sheet }) {
  function pick(option) {
    sheet.onClose();
    return onPick(option.value);
  }
  return (
    <Sheet {...sheet}>
      <Stack gap="xxs">
        {options.map(option => (
          <Option
            key={String(option.value)}
            option={option}
            isChosen={option.value === value}
            onPress={() => pick(option)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.field },
});
