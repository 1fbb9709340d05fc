import { addMonths } from '@dalguji/core/days.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { formatMonth } from '../../i18n/format.js';
import { AppText, IconButton, Row } from '../../components/index.js';

/** A month, as '2027-01', between arrows that are labelled with where they lead. */
export function MonthStepper({ value, onChange }) {
  const arrowTo = month => ({
    label: formatMonth(month),
    onPress: () => onChange(month),
  });
  return (
    <Row spread>
      <IconButton icon={ChevronLeft} {...arrowTo(addMonths(value, -1))} />
      <AppText role="heading" variant="heading">
        {formatMonth(value)}
      </AppText>
      <IconButton icon={ChevronRight} {...arrowTo(addMonths(value, 1))} />
    </Row>
  );
}
