import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createPhone } from '../store/createPhone.js';
import { PhoneContext } from './usePhone.js';

/**
 * Gives screens the session, the database and the server. It starts a phone on
 * `device`, unless it is handed a `phone` that is already running.
 */
export function DataProvider({ device, phone: running, children }) {
  const [phone] = useState(() => running ?? createPhone({ device }));
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (running) {
      return undefined;
    }
    const task = phone.start();
    task.toPromise().catch(setFailure);
    return () => task.cancel();
  }, [phone, running]);

  // The error boundary above shows its recovery screen and reports the error.
  if (failure) {
    throw failure;
  }
  return (
    <PhoneContext value={phone}>
      <Provider store={phone.store}>{children}</Provider>
    </PhoneContext>
  );
}
