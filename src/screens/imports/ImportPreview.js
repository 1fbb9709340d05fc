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
import { ComparedOrderCard } from './orders/ComparedOrderCard.js';
import { NewOrderCard } from './orders/NewOrderCard.js';
import { ChangedNotice, RepeatedNotice } from './orders/TabNotices.js';
import { PreviewFooter } from './PreviewFooter.js';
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
      value: 'changed',
      name: t('imports.preview.changed'),
      rows: plan.changed,
    },
    {
      value: 'ready',
      name: t(`imports.kinds.${kindName}.name`),
      rows: plan.fresh,
    },
    {
      value: 'repeated',
      name: t('imports.preview.repeated'),
      rows: plan.repeated,
    },
  ]
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, ...tab }) => ({
      ...tab,
      label: t('imports.preview.tab', { name, total: tab.rows.length }),
    }));
  const shown = tabs.find(tab => tab.value === chosenTab) ?? tabs[0];
  // With every row good, the figures would only push a question off a small screen.
  const hasSummary =
    preview.toFix.length > 0 ||
    (preview.ready.length > 0 && plan.changed.length === 0);

  function renderRow(item) {
    if (item.problem) {
      return <ProblemCard row={item} session={session} onAsk={asking.open} />;
    }
    if (kindName !== 'orders') {
      return <ListRow {...RECORD_ROWS[kindName](item.value)} />;
    }
    return item.standing === 'new' ? (
      <NewOrderCard order={item} onAsk={asking.open} />
    ) : (
      <ComparedOrderCard
        order={item}
        products={session.catalog.products}
        onAnswer={answer => plan.answer([item], answer)}
        onAsk={asking.open}
      />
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
            {hasSummary && <PreviewSummary preview={preview} />}
            {shown && (
              <Tabs tabs={tabs} value={shown.value} onChange={setTab} />
            )}
            {shown?.value === 'changed' && <ChangedNotice plan={plan} />}
            {shown?.value === 'repeated' && <RepeatedNotice plan={plan} />}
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
