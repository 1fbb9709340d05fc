import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Everything that needs native code, as it was handed to <App>. */
export const useDevice = () => useContext(DeviceContext);
