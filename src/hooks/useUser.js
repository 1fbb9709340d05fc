import { useSelector } from 'react-redux';

/** Who is signed in: {id, businessId, role, displayName, email}. */
export const useUser = () => useSelector(state => state.session.user);
