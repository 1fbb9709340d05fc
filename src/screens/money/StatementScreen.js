import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Checkbox,
  Divider,
  KeyValue,
  LinkButton,
  ListRow,
  PagedList,
  Row,
  Screen,
} from '../../components/index.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { clientStatement } from '../../db/queries/statement.js';
import { usePeriod } from '../../hooks/usePeriod.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheet } from '../../hooks/useSheet.js';
import { formatShortDay, formatWon, joinParts } from '../../i18n/format.js';
import { AdjustBalanceSheet } from './AdjustBalanceSheet.js';
import { useStatementFiles } from './useStatementFiles.js';
import { entryDetails, entryName } from './wording.js';

function Summary({ statement, onAdjust }) {
  const { t } = useTranslation();
  const [itemised, setItemised] = useState(false);
  const files = useStatementFiles(statement, { itemised });
  const { client, direction, opening, billed, paid, adjusted, closing } =
    statement;
  return (
    <Card>
      <Row spread wrap>
        <AppText variant="heading">{client.name}</AppText>
        <LinkButton
          icon={Scale}
          label={t('money.adjust.title')}
          onPress={onAdjust}
        />
      </Row>
      <KeyValue
        label={t('money.statement.opening')}
        value={formatWon(opening)}
      />
      <KeyValue
        label={t(`money.${direction}.billed`)}
        value={formatWon(billed)}
      />
      <KeyValue
        label={t(`money.${direction}.paid`)}
        value={formatWon(paid)}
        tone="done"
      />
      {adjusted !== 0 && (
        <KeyValue label={entryName('adjustment')} value={formatWon(adjusted)} />
      )}
      <Divider />
      <KeyValue
        strong
        label={t('money.statement.closing')}
        value={formatWon(closing)}
      />
      <Checkbox
        label={t('money.statement.itemised')}
        value={itemised}
        onChange={setItemised}
      />
      <ButtonRow>
        <Button
          variant="tonal"
          icon={Share2}
          label={t('documents.detail.sharePdf')}
          onPress={files.asPdf}
        />
        <Button
          variant="tonal"
          icon={FileSpreadsheet}
          label={t('money.statement.excel')}
          onPress={files.asExcel}
        />
      </ButtonRow>
    </Card>
  );
}

function EntryCard({ row, direction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, docId } = row;
  const open = () =>
    docId
      ? navigation.push('Document', { docId })
      : navigation.push('Payment', { paymentId: id });
  return (
    <ListRow
      title={entryName(row.kind, direction)}
      subtitle={joinParts(
        formatShortDay(row.date),
        entryDetails(row),
        row.adjusterName,
      )}
      value={formatWon(row.amount)}
      valueTone={row.amount < 0 ? 'done' : undefined}
      valueNote={t('money.statement.balance', { amount: row.balance })}
      onPress={row.kind === 'adjustment' ? undefined : open}
    />
  );
}

export function StatementScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { clientId, direction } = route.params;
  const period = usePeriod({ name: 'last30Days' });
  const { data, error } = useQuery(clientStatement, {
    clientId,
    direction,
    ...period.days,
  });
  const adjustSheet = useSheet();
  const newestFirst = [...(data?.rows ?? [])].reverse();

  return (
    <Screen
      title={t('money.statement.title')}
      scroll={false}
      loading={!data}
      error={error}
      footer={
        <Button
          label={t(`money.${direction}.record`)}
          onPress={() =>
            navigation.navigate('PaymentForm', { clientId, direction })
          }
        />
      }
    >
      <PagedList
        query={{ rows: newestFirst }}
        header={
          <>
            <PeriodPicker {...period.picker} />
            <Summary statement={data} onAdjust={adjustSheet.open} />
          </>
        }
        empty={{
          icon: BookOpen,
          title: t('money.statement.empty'),
          message: t('money.statement.emptyHint'),
        }}
        renderRow={row => <EntryCard row={row} direction={direction} />}
      />
      {adjustSheet.visible && (
        <AdjustBalanceSheet
          account={{ clientId, direction }}
          onClose={adjustSheet.close}
        />
      )}
    </Screen>
  );
}
