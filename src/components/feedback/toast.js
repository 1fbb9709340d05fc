import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { problemText } from '../../i18n/problemText.js';

let latest = { endsAt: 0 };

/**
 * Shows the latest toast for the time it has left. Each sheet draws toasts
 * itself, so one that closes must hand its toast on to what lies underneath.
 */
export function showLatestToast() {
  const { type, message, endsAt } = latest;
  const visibilityTime = endsAt - Date.now();
  if (visibilityTime > 0) {
    Toast.show({ type, text1: message, visibilityTime });
  }
}

function show(type, message, ms) {
  latest = { type, message, endsAt: Date.now() + ms };
  showLatestToast();
  AccessibilityInfo.announceForAccessibility(message);
}

/** Takes back a problem that the user has since put right. */
export function hideToast() {
  latest = { endsAt: 0 };
  Toast.hide();
}

export const showToast = message => show('success', message, 2500);

export const showProblem = problem => show('error', problemText(problem), 6000);
