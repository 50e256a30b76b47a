import {createContext, type ReactNode} from 'react';

/** The banner in the header of the Ledger list and of every tab. */
export const HeaderBannerContext = createContext<ReactNode>(null);
