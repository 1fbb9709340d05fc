import { formatNumber } from '@dalguji/core/amounts.js';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Notice, StatStrip } from '../../components/index.js';

/** How many rows are good, and the warning that some orders are there already. */
export function PreviewSummary({ preview: { ready, toFix }, plan }) {
  const { t } = useTranslation();
  const { repeats, keepRepeats, setKeepRepeats } = plan;
  const count = repeats.length;
  const secondCount = plan.orders.filter(order => order.isSecond).length;
  return (
    <>
      <StatStrip
        stats={[
          {
            label: t('imports.preview.rows'),
            value: formatNumber(ready.length + toFix.length),
          },
          {
            label: t('imports.preview.ready'),
            value: formatNumber(ready.length),
            tone: 'done',
          },
          {
            label: t('imports.preview.toFix'),
            value: formatNumber(toFix.length),
            tone: toFix.length > 0 ? 'error' : undefined,
          },
        ]}
      />
      {count > 0 && (
        <Notice
          icon={Copy}
          tone={keepRepeats ? 'error' : 'warning'}
          title={t('imports.preview.repeats', { count })}
          message={
            keepRepeats
              ? t('imports.preview.repeatsKept')
              : t('imports.preview.repeatsLeftOut')
          }
          action={{
            label: t(
              keepRepeats
                ? 'imports.preview.dropRepeats'
                : 'imports.preview.keepRepeats',
            ),
            onPress: () => setKeepRepeats(!keepRepeats),
          }}
        />
      )}
      {secondCount > 0 && !keepRepeats && (
        <Notice
          message={t('imports.preview.seconds', { count: secondCount })}
        />
      )}
    </>
  );
}
