import { createContext } from 'react';

/** The visit that is being worked. It passes through the tab navigator, which a tick would otherwise redraw whole. */
export const VisitContext = createContext(null);
