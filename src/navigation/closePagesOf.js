import { CommonActions } from '@react-navigation/native';

/** A navigation action that closes every screen about a record that was just deleted. */
export const closePagesOf = id => state => {
  const routes = state.routes.filter(
    route => !Object.values(route.params ?? {}).includes(id),
  );
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};
