import { showProblem } from '../components/feedback/toast.js';
import { fileName } from '../files/fileName.js';
import { useDevice } from './useDevice.js';

/** Returns `shareFile({name, bytes, type})`: true if it opened the phone's share sheet. */
export function useShareFile() {
  const { files, share, crashes } = useDevice();
  return async ({ name, bytes, type }) => {
    try {
      const path = await files.write(fileName(name), bytes);
      await share.file({ path, type });
      return true;
    } catch (error) {
      crashes.report(error);
      showProblem('printing.shareFailed');
      return false;
    }
  };
}
