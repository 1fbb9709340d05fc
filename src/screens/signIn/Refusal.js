import { ErrorText } from '../../components/index.js';
import { problemText } from '../../i18n/problemText.js';

export function Refusal({ problem }) {
  return problem ? <ErrorText message={problemText(problem)} /> : null;
}
