import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { problemText } from '../../i18n/problemText.js';

function show(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = message => show('success', message, 2500);

export const showProblem = problem => show('error', problemText(problem), 6000);
