import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Tabs } from '../../components/index.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { periodReport } from '../../db/queries/reports.js';
import { usePeriod } from '../../hooks/usePeriod.js';
import { useQuery } from '../../hooks/useQuery.js';
import { PAGES } from './ReportPages.js';
import { useReportExport } from './useReportExport.js';

export function ReportsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('days');
  const period = usePeriod({ name: 'last30Days' });
  const { data: report, error } = useQuery(periodReport, period.days);
  const exportReport = useReportExport(period.days);

  function renderPage(name) {
    const Page = PAGES[name];
    return <Page report={report} />;
  }

  return (
    <Screen
      title={t('reports.title')}
      scroll={false}
      loading={!report}
      error={error}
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
