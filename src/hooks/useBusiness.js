import { useSelector } from 'react-redux';

/** The details of the user's business. */
export const useBusiness = () => useSelector(state => state.session.business);
