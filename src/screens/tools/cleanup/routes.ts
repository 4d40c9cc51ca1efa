import type {} from '../../../navigation/routes';

declare module '../../../navigation/routes' {
  interface Routes {
    Cleanup: undefined;
    DifferentPeople: undefined;
  }
}

// UNBUILT: list each screen here under its route name, and drop the empty import.
export const cleanupScreens = {};
