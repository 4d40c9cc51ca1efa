import { z } from 'zod';
import { refTo } from '../../domain/contact/personRef';
import type { Contact } from '../../domain/contact/types';
import {
  MAX_GROUP_NAME_LENGTH,
  newGroup,
  type Group,
} from '../../repositories/groups';
import type { Core } from '../../store/core';

export type GroupNameError = 'nameLength' | 'nameTaken';

/** A backup knows a group by its name, so two groups cannot share one. */
export const groupNameSchema = (others: readonly Group[]) =>
  z
    .string()
    .trim()
    .refine(
      name => name !== '' && [...name].length <= MAX_GROUP_NAME_LENGTH,
      'nameLength' satisfies GroupNameError,
    )
    .refine(
      name => others.every(other => other.name !== name),
      'nameTaken' satisfies GroupNameError,
    );

export async function createGroup(
  core: Core,
  name: string,
  members: readonly Contact[] = [],
) {
  const group = {
    ...newGroup(name, core.services.clock.now()),
    members: members.map(refTo),
  };
  await core.groups.update(groups => [...groups, group]);
  return group;
}

const changeGroup = (
  core: Core,
  id: string,
  change: (group: Group) => Partial<Group>,
) =>
  core.groups.update(groups =>
    groups.map(group =>
      group.id === id
        ? {
            ...group,
            ...change(group),
            updatedAt: core.services.clock.now().toISOString(),
          }
        : group,
    ),
  );

export const renameGroup = (core: Core, id: string, name: string) =>
  changeGroup(core, id, () => ({ name }));

export const addMembers = (
  core: Core,
  id: string,
  contacts: readonly Contact[],
) =>
  changeGroup(core, id, ({ members }) => {
    const present = new Set(members.map(member => member.contactId));
    return {
      members: [
        ...members,
        ...contacts.filter(contact => !present.has(contact.id)).map(refTo),
      ],
    };
  });

export const removeMember = (core: Core, id: string, contactId: string) =>
  changeGroup(core, id, ({ members }) => ({
    members: members.filter(member => member.contactId !== contactId),
  }));

/** Returns how to bring the group back. Its members stay in the address book. */
export async function deleteGroup(core: Core, group: Group) {
  await core.groups.update(groups =>
    groups.filter(({ id }) => id !== group.id),
  );
  return () => core.groups.update(groups => [...groups, group]);
}
