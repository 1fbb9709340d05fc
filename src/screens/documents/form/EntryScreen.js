import { useTranslation } from 'react-i18next';
import { ErrorText, Screen } from '../../../components/index.js';
import { ResumedNotice } from '../../../components/lines/ResumedNotice.js';
import { formatWon, joinParts } from '../../../i18n/format.js';

/** The frame of a form. However long it grows, its total or its first error stays in view above Save. */
export function EntryScreen({ entry, totals, footer, children, ...screen }) {
  const { t } = useTranslation();
  const count = totals.lines.length;
  const error = entry.errors.first;
  return (
    <Screen
      {...screen}
      footerNote={
        count > 0 &&
        !error &&
        joinParts(t('common.items', { count }), formatWon(totals.total))
      }
      footer={
        <>
          {error ? <ErrorText message={error} /> : null}
          {footer}
        </>
      }
    >
      {entry.values.resumed && <ResumedNotice />}
      {children}
    </Screen>
  );
}
