import { ContactDetailScreen } from './detail/ContactDetailScreen';
import { ContactEditScreen } from './edit/ContactEditScreen';

declare module '../../navigation/routes' {
  interface Routes {
    ContactDetail: { contactId: string };
    /** A new contact, unless there is an id. */
    ContactEdit: { contactId?: string; phone?: string } | undefined;
  }
}

export const contactScreens = {
  ContactDetail: ContactDetailScreen,
  ContactEdit: ContactEditScreen,
};
