import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import Pager from 'react-native-pager-view';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { DatePicker } from './DatePicker.js';
import { Scanner } from './Scanner.js';

export const views = {
  DatePicker,
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  Pager,
  SafeAreaProvider,
  Scanner,
  WebView,
};
