import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { signedIn, signOut } from '../store/session.js';

/**
 * Where the session stands. While signed out, `ended` says why the server refused
 * the last one, and `unsent` how many of its actions are still on this phone.
 */
export function useSession() {
  const dispatch = useDispatch();
  const { status, user, ended, unsent } = useSelector(state => state.session);
  const actions = useMemo(
    () => ({
      signIn({ token, user: newUser }) {
        dispatch(signedIn({ token, user: newUser }));
      },
      signOut({ forget = false } = {}) {
        dispatch(signOut({ forget }));
      },
    }),
    [dispatch],
  );
  return { status, user, ended, unsent, ...actions };
}
