import type { Contact } from '../domain/contact/types';

// UNBUILT
export const AddToGroupSheet = (_props: {
  contact: Contact;
  visible: boolean;
  onClose(): void;
}) => null;
