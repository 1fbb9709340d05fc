import { vatPeriodOf } from '@dalguji/core/books/periods.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Tabs } from '../../components/index.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { periodReport } from '../../db/queries/reports.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { usePeriod } from '../../hooks/usePeriod.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { PAGES } from './ReportPages.js';
import { useReportExport } from './useReportExport.js';

/** A period that starts as the one named, and its report. */
function useReport(name) {
  const period = usePeriod({ name });
  const { data: report, error } = useQuery(periodReport, period.days);
  return { period, report, error };
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('days');
  const trade = useReport('thisMonth');
  const vat = useReport(vatPeriodOf(useBusiness(), useToday()));
  const shownOn = name => (name === 'vat' ? vat : trade);
  const { period } = shownOn(tab);
  const exportReport = useReportExport(period.days);

  function renderPage(name) {
    const Page = PAGES[name];
    return <Page report={shownOn(name).report} />;
  }

  return (
    <Screen
      title={t('reports.title')}
      scroll={false}
      loading={!trade.report || !vat.report}
      error={trade.error ?? vat.error}
      footer={
        <Button
          icon={FileSpreadsheet}
          label={t('reports.exportAll')}
          onPress={exportReport}
        />
      }
    >
      <PeriodPicker {...period.picker} />
      <Tabs
        tabs={Object.keys(PAGES).map(value => ({
          value,
          label: t(`reports.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
        renderPage={renderPage}
      />
    </Screen>
  );
}
