import { describeColumns } from '@dalguji/core/sheets/columns.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ClientSelect,
  DateButton,
  ErrorText,
  Icon,
  IconButton,
  LinkButton,
  ListRow,
  Row,
} from '../../components/index.js';
import { useSheet } from '../../hooks/useSheet.js';
import { joinParts } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';
import { ColumnSheet } from './ColumnSheet.js';
import { fieldName } from './wording.js';

const TONES = {
  read: 'done',
  refused: 'error',
  needsColumns: 'warning',
  needsAnswers: 'warning',
};

const usedColumnsOf = ({ grid, layout }) =>
  describeColumns(grid, layout)
    .filter(column => column.field)
    .map(column => column.title || fieldName(column.field));

const hasPriceColumn = ({ grid, layout }) =>
  describeColumns(grid, layout).some(
    ({ title, samples }) => /단 ?가|price/i.test(title) && samples.length > 0,
  );

function Question({ question: { field, value }, index, session }) {
  const { t } = useTranslation();
  return field === 'client' ? (
    <ClientSelect
      type="customer"
      label={t('imports.file.askClient')}
      value={value}
      onChange={id => session.choose(index, field, id)}
    />
  ) : (
    <DateButton
      label={t('imports.file.askDate')}
      placeholder={t('imports.fix.day')}
      value={value}
      onChange={day => session.answer(index, field, day)}
    />
  );
}

/** One picked file: the columns it is read by, and whatever has to be settled first. */
export function FileCard({ file, index, session }) {
  const { t } = useTranslation();
  const chooser = useSheet();
  const { name, state, grid, layout } = file;
  const isAlone = session.preview.files.length === 1;
  const disputed = (layout?.disputed ?? []).map(fieldName).join(', ');
  return (
    <ListRow
      leading={<Icon icon={FileSpreadsheet} tone={TONES[state]} size={30} />}
      title={name}
      subtitle={layout && joinParts(...usedColumnsOf(file))}
      trailing={
        <Row gap="none">
          {layout && state !== 'needsColumns' && (
            <LinkButton
              label={t('imports.file.columns')}
              onPress={chooser.open}
            />
          )}
          {!isAlone && (
            <IconButton
              icon={X}
              tone="neutral"
              label={t('imports.file.remove', { name })}
              onPress={() => session.remove(index)}
            />
          )}
        </Row>
      }
    >
      {state === 'refused' && <ErrorText message={problemText(file.problem)} />}
      {grid?.sheetCount > 1 && (
        <AppText variant="secondary">
          {t('imports.file.firstSheetOnly', { name: grid.sheetName })}
        </AppText>
      )}
      {file.emptyCount > 0 && (
        <AppText variant="secondary">
          {t('imports.file.emptyLines', { count: file.emptyCount })}
        </AppText>
      )}
      {session.kindName === 'orders' &&
        state === 'read' &&
        hasPriceColumn(file) && (
          <AppText variant="secondary">
            {t('imports.file.pricesNotRead')}
          </AppText>
        )}
      {state === 'needsColumns' && (
        <>
          <AppText tone="warning">
            {disputed
              ? t('imports.file.disputed', { fields: disputed })
              : t('imports.file.needsColumns')}
          </AppText>
          <Button
            variant="tonal"
            label={t('imports.file.pointOut')}
            onPress={chooser.open}
          />
        </>
      )}
      {file.questions.map(question => (
        <Question
          key={question.field}
          question={question}
          index={index}
          session={session}
        />
      ))}
      {chooser.visible && (
        <ColumnSheet
          kind={session.kind}
          file={file}
          onUse={chosen => session.setLayout(index, chosen)}
          onClose={chooser.close}
        />
      )}
    </ListRow>
  );
}
