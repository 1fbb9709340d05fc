import { formatNumber } from '@dalguji/core/amounts.js';
import { useTranslation } from 'react-i18next';
import { StatStrip } from '../../components/index.js';

export function PreviewSummary({ preview: { ready, toFix } }) {
  const { t } = useTranslation();
  return (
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
  );
}
