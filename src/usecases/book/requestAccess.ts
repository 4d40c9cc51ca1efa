import { canRead } from '../../store/bookStore';
import type { Core } from '../../store/core';
import { readBook } from './readBook';

/** Shows the system's prompt, and opens the address book if the user agrees. */
export async function requestAccess(core: Core) {
  const access = await core.services.addressBook.requestAccess();
  core.book.setState({ access });
  if (canRead(access)) await readBook(core, { forScreen: true });
}
