import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrinter } from '../../hooks/usePrinter.js';
import { usePrinterOptions } from '../../hooks/usePrinterOptions.js';
import { joinParts } from '../../i18n/format.js';
import { sizes, space } from '../../theme/tokens.js';
import { AppText, Icon, Touchable } from '../index.js';

const TONES = { idle: 'done', printing: 'active', failed: 'warning' };

/** One line about the printer, which opens its settings. */
export function PrinterStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paired, state } = usePrinter();
  const [{ columns }] = usePrinterOptions();
  const text = paired
    ? joinParts(
        paired.name,
        t(`printing.rolls.${columns}`),
        t(`printing.states.${state}`),
      )
    : t('printing.noPrinter');

  return (
    <Touchable
      label={text}
      onPress={() => navigation.navigate('PrinterSettings')}
      style={styles.line}
    >
      <Icon
        icon={paired ? BluetoothConnected : BluetoothOff}
        tone={paired ? TONES[state] : 'neutral'}
        size={16}
      />
      <AppText variant="secondary">{text}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    marginVertical: -space.sm,
  },
});
