import { createContext } from 'react';

import type { Account } from './account';
import type { AppServices } from './appServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<Account | null>(null);
