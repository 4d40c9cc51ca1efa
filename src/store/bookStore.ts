import { createStore } from 'zustand/vanilla';
import type { Contact, Container } from '../domain/contact/types';
import type { Access } from '../services/addressBook/AddressBook';

export interface BookState {
  /** Undefined until the phone has been asked. */
  access?: Access;
  /** Only a `ready` book is whole. A failed read keeps the last contacts. */
  status: 'loading' | 'ready' | 'failed';
  /**
   * A contact or a list that has not changed stays the same object from one
   * read to the next, so what is derived from it can sit in a WeakMap.
   */
  contacts: readonly Contact[];
  byId: ReadonlyMap<string, Contact>;
  containers: readonly Container[];
  notesAvailable: boolean;
  /** How many whole reads have finished, whether or not they found a change. */
  reads: number;
}

/** The address book as it was last read. */
export const createBookStore = () =>
  createStore<BookState>(() => ({
    status: 'loading',
    contacts: [],
    byId: new Map(),
    containers: [],
    notesAvailable: true,
    reads: 0,
  }));

export const canRead = (access: Access | undefined) =>
  access === 'granted' || access === 'limited';
