import { createContext, useContext } from 'react';
import type { TidykinApp } from '../sync/createApp';

export const AppContext = createContext<TidykinApp | undefined>(undefined);

export function useApp(): TidykinApp {
  const app = useContext(AppContext);
  if (!app) throw new Error('Screens must be rendered inside App');
  return app;
}
