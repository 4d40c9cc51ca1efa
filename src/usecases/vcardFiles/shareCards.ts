import { v4 as uuid } from 'uuid';
import type { Card } from '../../domain/contact/types';
import { vcardFileName } from '../../domain/vcard/fileName';
import { writeSharedVCard } from '../../domain/vcard/writer';
import type { Core } from '../../store/core';
import { writeVCardFile } from './writeVCardFile';

interface SharedCards {
  /** The subject of the message, and the name of the file. */
  title: string;
  contacts: readonly Card[];
  /** The group that the recipient's app should put them in. */
  groupName?: string;
}

/** Offers one .vcf in the share sheet. False when the user closed it without sharing. */
export async function shareCards(
  core: Core,
  { title, contacts, groupName }: SharedCards,
): Promise<boolean> {
  const { files, addressBook, sharing } = core.services;
  // The receiving app may read the file long after the sheet has closed, so each
  // share has a folder of its own, which is left for the system to clear.
  const folder = `${files.cacheDir}/cards-${uuid()}`;
  const name = vcardFileName(title);
  const path = `${folder}/${name}`;
  await files.makeDir(folder);
  await writeVCardFile(
    files,
    addressBook,
    path,
    contacts.map(card => ({ card })),
    { writeCard: ({ card }) => writeSharedVCard(card, groupName) },
  );
  return sharing.shareFile({ path, name }, title);
}
