import type {} from '../../../navigation/routes';

declare module '../../../navigation/routes' {
  interface Routes {
    Restore: {
      file: { path: string; name: string };
      purpose: 'restore' | 'import' | 'group';
      /** Only the cards at these positions. */ positions?: number[];
    };
  }
}

// UNBUILT: list each screen here under its route name, and drop the empty import.
export const restoreScreens = {};
