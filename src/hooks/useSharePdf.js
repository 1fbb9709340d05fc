import { showProblem } from '../components/feedback/toast.js';
import { fileName } from '../files/fileName.js';
import { useDevice } from './useDevice.js';
import { useKeepFile } from './useKeepFile.js';

const type = 'application/pdf';

/**
 * Returns `sharePdf(html, name, upload)`, which makes the PDF and opens the share
 * sheet. With `upload`, {docId}, a copy goes to the server when it can be reached.
 */
export function useSharePdf() {
  const { pdf, share, crashes } = useDevice();
  const keepFile = useKeepFile();
  return async (html, name, upload) => {
    try {
      const path = await pdf.fromHtml({ html, name: fileName(name) });
      if (upload) {
        await keepFile({ ...upload, path, type });
      }
      await share.file({ path, type });
    } catch (error) {
      crashes.report(error);
      showProblem('printing.shareFailed');
    }
  };
}
