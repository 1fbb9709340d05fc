import { AGES } from '@dalguji/core/books/ledger/aging.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  KeyValue,
  Legend,
  ProgressBar,
  Stack,
} from '../../components/index.js';
import { formatWon, formatWonShort } from '../../i18n/format.js';

const AGE_TONES = {
  upTo30: 'done',
  upTo60: 'active',
  upTo90: 'accent',
  over90: 'error',
};

function useSegments(sums) {
  const { t } = useTranslation();
  return AGES.map(({ name }) => ({
    label: t(`money.ages.${name}`),
    value: sums[name],
    text: formatWonShort(sums[name]),
    tone: AGE_TONES[name],
  }));
}

/** What is owed, coloured by age. `sums` has a figure for each age. */
export function AgingBar({ sums }) {
  const { t } = useTranslation();
  return <ProgressBar label={t('money.byAge')} segments={useSegments(sums)} />;
}

export function AgingCard({ direction, totals }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="xxs">
        <AppText variant="secondary">
          {totals.clients > 0
            ? t(`money.${direction}.owed`, { count: totals.clients })
            : t(`money.${direction}.title`)}
        </AppText>
        <AppText variant="display">{formatWon(totals.owed)}</AppText>
      </Stack>
      <AgingBar sums={totals} />
      <Legend columns segments={useSegments(totals)} />
      {totals.advances > 0 && (
        <>
          <Divider />
          <KeyValue
            label={t(`money.${direction}.advance`)}
            value={formatWon(totals.advances)}
          />
        </>
      )}
    </Card>
  );
}
