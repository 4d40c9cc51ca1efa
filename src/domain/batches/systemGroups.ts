import type { ContactRecord } from '../contact/types';

/** The groups that a survivor takes over. An account's groups mean nothing in another. */
export const inheritedGroups = (
  survivor: ContactRecord,
  deleted: readonly ContactRecord[],
) =>
  deleted
    .filter(record => record.containerId === survivor.containerId)
    .flatMap(record => record.systemGroups ?? [])
    .filter(id => !survivor.systemGroups?.includes(id));
