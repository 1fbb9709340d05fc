import { addMonths } from '@dalguji/core/days.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../i18n/format.js';
import { IconButton } from '../buttons/IconButton.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';

export function MonthStepper({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('common.month.previous')}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <AppText variant="heading" align="center" aria-live="polite" grow>
        {formatMonth(value)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('common.month.next')}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </Row>
  );
}
