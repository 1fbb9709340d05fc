import { createNavigationContainerRef } from '@react-navigation/native';

/** The navigator, for code that is not inside a screen. */
export const navigationRef = createNavigationContainerRef();
