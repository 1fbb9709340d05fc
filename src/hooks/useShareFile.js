import { showProblem } from '../components/feedback/toast.js';
import { fileName } from '../files/fileName.js';
import { useDevice } from './useDevice.js';

/** Returns `shareFile({name, bytes, type})`, which opens the phone's share sheet. */
export function useShareFile() {
  const { files, share, crashes } = useDevice();
  return async ({ name, bytes, type }) => {
    try {
      const path = await files.write(fileName(name), bytes);
      await share.file({ path, type });
    } catch (error) {
      crashes.report(error);
      showProblem('printing.shareFailed');
    }
  };
}
