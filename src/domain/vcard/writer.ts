import { isoDate } from '../contact/isoDate';
import { CONTACT_ACTIONS, type Marks } from '../contact/marks';
import { displayName } from '../contact/names';
import type { Card, Photo } from '../contact/types';
import { isUserGroup } from './categories';
import { ACCOUNT, CALENDAR_BIRTHDAY, STAR } from './ownNames';
import type { CardEntry } from './types';
import { CardLines, parameter } from './writing/CardLines';
import { writeDate, writeLists } from './writing/listFields';

/** How each format's first bytes look in base64. Phones mostly hold JPEG. */
const IMAGE_TYPES = [
  { type: 'PNG', start: 'iVBORw0K' },
  { type: 'GIF', start: 'R0lGOD' },
  { type: 'WEBP', start: 'UklGR' },
];

function writeNames(lines: CardLines, card: Card) {
  const { familyName, givenName, middleName, namePrefix, nameSuffix } = card;
  const shownName = displayName(card);
  // vCard 3.0 requires N and FN, even when they are empty.
  if (familyName || givenName || middleName || namePrefix || nameSuffix) {
    lines.addParts('N', [
      familyName,
      givenName,
      middleName,
      namePrefix,
      nameSuffix,
    ]);
  } else {
    lines.addEscaped('N', ';;;;');
  }
  if (shownName) lines.add('FN', shownName);
  else lines.addEscaped('FN', '');

  const add = (name: string, text?: string) => text && lines.add(name, text);
  add('NICKNAME', card.nickname);
  add('X-MAIDENNAME', card.previousFamilyName);
  add('X-PHONETIC-FIRST-NAME', card.phoneticGivenName);
  add('X-PHONETIC-MIDDLE-NAME', card.phoneticMiddleName);
  add('X-PHONETIC-LAST-NAME', card.phoneticFamilyName);
}

function writeWork(lines: CardLines, card: Card) {
  if (card.department) lines.addParts('ORG', [card.company, card.department]);
  else if (card.company) lines.addParts('ORG', [card.company]);
  if (card.phoneticCompany) lines.add('X-PHONETIC-ORG', card.phoneticCompany);
  if (card.jobTitle) lines.add('TITLE', card.jobTitle);
  if (card.isCompany) lines.add('X-ABShowAs', 'COMPANY');
}

function writeBirthdays(lines: CardLines, card: Card) {
  if (card.birthday) writeDate(lines, 'BDAY', '', card.birthday);
  if (!card.calendarBirthday) return;
  const { calendar, era, isLeapMonth } = card.calendarBirthday;
  lines.addParts(CALENDAR_BIRTHDAY, [
    calendar,
    isoDate(card.calendarBirthday),
    era?.toString(),
    isLeapMonth?.toString(),
  ]);
}

function writeMarks(lines: CardLines, { groups, favorite }: Marks) {
  if (groups.length > 0) {
    const names = groups.map(group => group.name);
    lines.addParts('CATEGORIES', names, ',', !names.every(isUserGroup));
  }
  if (favorite) {
    const { order, choices } = favorite;
    const chosen = choices
      ? CONTACT_ACTIONS.map(action => choices[action])
      : [];
    lines.addParts(STAR, [String(order), ...chosen]);
  }
}

function writePhoto(lines: CardLines, photo: Photo) {
  if (photo.kind === 'stored') {
    throw new Error('A stored photo must be read before its card is written.');
  }
  const format = IMAGE_TYPES.find(({ start }) =>
    photo.base64.startsWith(start),
  );
  lines.addBase64(
    `PHOTO;ENCODING=b;TYPE=${format?.type ?? 'JPEG'}`,
    photo.base64,
  );
}

function write(lines: CardLines, { card, marks, accounts = [] }: CardEntry) {
  writeNames(lines, card);
  writeWork(lines, card);
  writeLists(lines, card);
  writeBirthdays(lines, card);
  if (card.note) lines.add('NOTE', card.note);
  if (marks) writeMarks(lines, marks);
  for (const { type, name } of accounts) {
    lines.addEscaped(ACCOUNT + parameter('X-NAME', name), type);
  }
  if (card.photo) writePhoto(lines, card.photo);
  return lines.finish();
}

/**
 * One vCard 3.0, with its closing line end. Equal entries give equal text, which
 * lets the server store a card once. The photo, if any, must be inline.
 */
export const writeVCard = (entry: CardEntry): string =>
  write(new CardLines(false), entry);

/** A card for other people: no note, star, account or group but the one shared. */
export const writeSharedVCard = (card: Card, groupName?: string): string =>
  write(new CardLines(true), {
    card: { ...card, note: undefined },
    marks: { groups: groupName ? [{ name: groupName }] : [] },
  });
