import { createContext, useContext } from 'react';

export const PhoneContext = createContext(null);

/** The app below its screens: see store/createPhone.js. */
export const usePhone = () => useContext(PhoneContext);
