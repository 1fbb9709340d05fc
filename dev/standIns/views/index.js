import { ScrollView, View } from 'react-native';
import { DatePicker } from './DatePicker.js';
import { Pager } from './Pager.js';
import { SafeAreaProvider } from './SafeAreaProvider.js';
import { Scanner } from './Scanner.js';

const KeyboardProvider = ({ children }) => children;

/** The native views, rebuilt from plain ones. No keyboard ever covers these. */
export const views = {
  DatePicker,
  Pager,
  SafeAreaProvider,
  Scanner,
  KeyboardProvider,
  KeyboardAvoidingView: View,
  KeyboardAwareScrollView: ScrollView,
  KeyboardStickyView: View,
};
