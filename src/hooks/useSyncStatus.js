import { shallowEqual, useSelector } from 'react-redux';
import { badgeStateOf } from '../store/sync.js';
import { usePhone } from './usePhone.js';

function selectStatus({ sync }) {
  const { pending, attention, lastSyncAt, problem, progress } = sync;
  const state = badgeStateOf(sync);
  return { state, pending, attention, lastSyncAt, problem, progress };
}

/** How sync stands, and `syncNow()`, which resolves to whether it got through. */
export function useSyncStatus() {
  const { syncNow } = usePhone();
  return { ...useSelector(selectStatus, shallowEqual), syncNow };
}
