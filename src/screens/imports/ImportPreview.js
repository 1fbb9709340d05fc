import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ListRow,
  Loading,
  PagedList,
  Screen,
  Tabs,
} from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePress } from '../../hooks/usePress.js';
import { useSheet } from '../../hooks/useSheet.js';
import { FileCard } from './FileCard.js';
import { FixSheet } from './FixSheet.js';
import { PreviewFooter } from './PreviewFooter.js';
import { PreviewOrderCard } from './PreviewOrderCard.js';
import { PreviewSummary } from './PreviewSummary.js';
import { ProblemCard } from './ProblemCard.js';
import { afterPaint } from './useImportFiles.js';
import { useImportPlan } from './useImportPlan.js';
import { RECORD_ROWS } from './wording.js';

const keyOf = ({ key, fileIndex, number, part }) =>
  key ?? [fileIndex, number, part].join();

export function ImportPreview({ title, session, onSaved }) {
  const { t } = useTranslation();
  const { kindName, preview } = session;
  const plan = useImportPlan(session);
  const asking = useSheet();
  const [chosenTab, setTab] = useState('toFix');
  const saving = usePress(async () => {
    await afterPaint();
    onSaved(await plan.save());
  });
  useLeaveGuard(session.hasAnswers);

  if (saving.busy) {
    return (
      <Screen title={title}>
        <Card>
          <Loading label={t('imports.progress.saving')} />
        </Card>
      </Screen>
    );
  }

  const tabs = [
    { value: 'toFix', name: t('imports.preview.toFix'), rows: preview.toFix },
    {
      value: 'ready',
      name: t(`imports.kinds.${kindName}.name`),
      rows: plan.items,
    },
    {
      value: 'repeats',
      name: t('imports.preview.repeated'),
      rows: plan.keepRepeats ? [] : plan.repeats,
    },
  ]
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, ...tab }) => ({
      ...tab,
      label: t('imports.preview.tab', { name, total: tab.rows.length }),
    }));
  const shown = tabs.find(tab => tab.value === chosenTab) ?? tabs[0];

  function renderRow(item) {
    if (item.problem) {
      return <ProblemCard row={item} session={session} onAsk={asking.open} />;
    }
    return plan.isOrders ? (
      <PreviewOrderCard order={item} onAsk={asking.open} />
    ) : (
      <ListRow {...RECORD_ROWS[kindName](item.value)} />
    );
  }

  return (
    <Screen
      title={title}
      scroll={false}
      action={{
        icon: FilePlus,
        label: t('imports.file.add'),
        onPress: session.pick,
      }}
      footer={
        <PreviewFooter session={session} plan={plan} onSave={saving.press} />
      }
    >
      <PagedList
        query={{ rows: shown?.rows ?? [] }}
        keyOf={keyOf}
        renderRow={renderRow}
        header={
          <>
            {preview.files.map((file, index) => (
              <FileCard
                key={index}
                file={file}
                index={index}
                session={session}
              />
            ))}
            {preview.files.some(file => file.state === 'read') && (
              <PreviewSummary preview={preview} plan={plan} />
            )}
            {shown && (
              <Tabs tabs={tabs} value={shown.value} onChange={setTab} />
            )}
          </>
        }
      />
      {asking.visible && (
        <FixSheet
          fix={asking.subject}
          session={session}
          onClose={asking.close}
        />
      )}
    </Screen>
  );
}
