import type { Contact } from '../../../domain/contact/types';

// UNBUILT
export const DeleteContactRow = (_props: { contact: Contact }) => null;
