import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes } from '../../theme/tokens.js';
import { Icon } from '../text/Icon.js';
import { requireLabel } from './requireLabel.js';
import { Touchable } from './Touchable.js';

/** `raised` puts it on a white disc, to float over the map. */
export function IconButton({
  icon,
  label,
  tone = 'brand',
  onBrand,
  raised,
  ...touchableProps
}) {
  requireLabel(label);
  return (
    <Touchable
      label={label}
      style={[styles.button, raised && styles.raised]}
      {...touchableProps}
    >
      <Icon icon={icon} tone={tone} onBrand={onBrand} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
