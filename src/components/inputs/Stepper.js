import { ONE } from '@dalguji/core/amounts.js';
import { MAX_QTY } from '@dalguji/core/fields.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radius, sizes } from '../../theme/tokens.js';
import { IconButton } from '../buttons/IconButton.js';
import { Row } from '../layout/Row.js';
import { BareInput } from './BareInput.js';
import { QUANTITY } from './typedNumbers.js';
import { useNumberText } from './useNumberText.js';

const DIGIT_WIDTH = 11;

/** A quantity in thousandths: stepped by whole units, or typed with a fraction. */
export function Stepper({ label, value, onChange, max = MAX_QTY }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const accept = qty => Math.min(Math.max(qty ?? 0, 0), max);
  const { text, selectTextOnFocus, type, finish } = useNumberText(QUANTITY, {
    value,
    onChange,
    accept,
  });
  const width = Math.max(sizes.touch, text.length * DIGIT_WIDTH * fontScale);

  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon={Minus}
        onBrand
        label={t('common.stepper.less', { label })}
        disabled={value <= 0}
        onPress={() => onChange(accept(value - ONE))}
      />
      <BareInput
        figures
        aria-label={label}
        inputMode="decimal"
        selectTextOnFocus={selectTextOnFocus}
        value={text}
        onChangeText={type}
        onBlur={finish}
        style={[styles.input, { width }]}
      />
      <IconButton
        icon={Plus}
        onBrand
        label={t('common.stepper.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(accept(value + ONE))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    justifyContent: 'space-between',
    borderRadius: radius.chip,
    backgroundColor: colors.slate,
  },
  input: { textAlign: 'center', color: colors.onBrand },
});
