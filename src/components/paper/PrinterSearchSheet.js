import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  IconBadge,
  ListRow,
  Loading,
  Notice,
  Sheet,
  showToast,
} from '../index.js';
import { usePrinter } from '../../hooks/usePrinter.js';
import { problemText } from '../../i18n/problemText.js';
import { printerKind } from './printerKind.js';
import { usePrinterSearch } from './usePrinterSearch.js';

function PrinterSearch({ onPaired }) {
  const { t } = useTranslation();
  const { printer } = usePrinter();
  const search = usePrinterSearch();
  const [attempt, setAttempt] = useState({});

  async function pair(candidate) {
    search.stop();
    setAttempt({ candidate });
    try {
      await printer.pair(candidate);
      onPaired();
      showToast(t('printing.search.paired', candidate));
    } catch (error) {
      setAttempt({ problem: error });
    }
  }

  function searchAgain() {
    setAttempt({});
    search.restart();
  }

  if (attempt.candidate) {
    return <Loading label={t('printing.search.pairing', attempt.candidate)} />;
  }
  const problem = attempt.problem ?? search.problem;
  const foundNone = !search.searching && search.printers.length === 0;
  return (
    <>
      <AppText variant="secondary">{t('printing.search.hint')}</AppText>
      {problem && <Notice tone="error" message={problemText(problem)} />}
      {foundNone && !problem && <Notice message={t('printing.search.none')} />}
      {search.printers.map(candidate => (
        <ListRow
          key={candidate.id}
          leading={<IconBadge icon={Printer} tone="brand" />}
          title={candidate.name}
          subtitle={printerKind(candidate)}
          onPress={() => pair(candidate)}
        />
      ))}
      {search.searching ? (
        <Loading label={t('printing.search.searching')} />
      ) : (
        <Button
          variant="secondary"
          label={t('printing.search.again')}
          onPress={searchAgain}
        />
      )}
    </>
  );
}

/** The printers in reach. Tapping one pairs it. */
export function PrinterSearchSheet({ onPaired, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('printing.search.title')}>
      <PrinterSearch onPaired={onPaired} />
    </Sheet>
  );
}
