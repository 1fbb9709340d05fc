import { Problem } from '@dalguji/core/Problem.js';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/feedback/toast.js';
import { isReprint, markPrinted } from '../db/queries/printed.js';
import { readSlip, readSubject } from '../printing/subjects.js';
import { useDb } from './useDb.js';
import { usePrinter } from './usePrinter.js';
import { useQuery } from './useQuery.js';
import { useSharePdf } from './useSharePdf.js';
import { useUser } from './useUser.js';

// What a client receives is kept on the server; the van's own sheets are not.
const uploadOf = ({ kind, id }) =>
  ({ document: { docId: id }, payment: {} })[kind];

/**
 * The paper side of a 'document', 'payment', 'loadingSheet', 'roundSummary' or
 * 'listStatements'. A document's `sharePdf` gives its transaction statement and
 * `shareReceipt` its receipt. A failed print is shown to the user, not thrown.
 */
export function usePaper({ kind, id }) {
  const { t } = useTranslation();
  const db = useDb();
  const userId = useUser().id;
  const subject = { kind, id };
  const { data: slip } = useQuery(readSlip, subject);
  const { printSlip, state } = usePrinter();
  const share = useSharePdf();

  async function read(marks) {
    const found = await db.read(reader =>
      readSubject(reader, { ...subject, ...marks }),
    );
    if (!found.content) {
      throw new Problem('common.notFound');
    }
    return found;
  }

  async function shareAs(form) {
    const { PDFS } = await import('../printing/pdfs.js');
    const { html, name } = PDFS[form](await read());
    await share(html, name, uploadOf(subject));
  }

  const sharePdf = () => shareAs(kind);
  const shareReceipt = () => shareAs(kind === 'document' ? 'receipt' : kind);

  async function onPrinted() {
    await markPrinted(db, id);
    showToast(t('printing.sent'));
  }

  async function print() {
    const reprint = await isReprint(db, { id, userId });
    const marked = await read({ reprint });
    await printSlip({ slip: marked.slip, sharePdf: shareReceipt, onPrinted });
  }

  return {
    id,
    slip,
    print,
    sharePdf,
    shareReceipt,
    busy: state === 'printing',
  };
}
