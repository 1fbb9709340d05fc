import { CommonActions } from '@react-navigation/native';

/**
 * A navigation action that opens a screen directly over Home, so that hopping
 * about by the menu never piles screens up behind the back button.
 */
export const openFromHome = name => state => {
  const [home] = state.routes;
  const routes = name === home.name ? [home] : [home, { name }];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};
