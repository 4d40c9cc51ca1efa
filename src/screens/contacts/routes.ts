import type {} from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    ContactDetail: { contactId: string };
    ContactEdit: { contactId?: string; phone?: string } | undefined;
  }
}

// UNBUILT: list each screen here under its route name, and drop the empty import.
export const contactScreens = {};
