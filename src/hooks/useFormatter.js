import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** Returns the formatter for the user's language and temperature unit. */
export default function useFormatter() {
  return useContext(FormatterContext);
}
