import { createContext } from 'react';

/** Whether a component is rendered inside a `Dialog`. */
export const IsInDialogContext = createContext(false);
