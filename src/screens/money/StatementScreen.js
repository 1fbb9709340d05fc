import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Divider,
  KeyValue,
  ListRow,
  PagedList,
  Screen,
} from '../../components/index.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { clientStatement } from '../../db/queries/statement.js';
import { usePeriod } from '../../hooks/usePeriod.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatShortDay, formatWon, joinParts } from '../../i18n/format.js';
import { useStatementFiles } from './useStatementFiles.js';
import { entryDetails, entryName } from './wording.js';

function Summary({ statement }) {
  const { t } = useTranslation();
  const files = useStatementFiles(statement);
  const { client, direction, opening, billed, paid, closing } = statement;
  return (
    <Card>
      <AppText variant="heading">{client.name}</AppText>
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
      <Divider />
      <KeyValue
        strong
        label={t('money.statement.closing')}
        value={formatWon(closing)}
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
      subtitle={joinParts(formatShortDay(row.date), entryDetails(row))}
      value={formatWon(row.amount)}
      valueTone={row.amount < 0 ? 'done' : undefined}
      valueNote={t('money.statement.balance', { amount: row.balance })}
      onPress={open}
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
            <Summary statement={data} />
          </>
        }
        empty={{
          icon: BookOpen,
          title: t('money.statement.empty'),
          message: t('money.statement.emptyHint'),
        }}
        renderRow={row => <EntryCard row={row} direction={direction} />}
      />
    </Screen>
  );
}
