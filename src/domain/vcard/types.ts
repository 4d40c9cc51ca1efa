import type { Marks } from '../contact/marks';
import type { Card, Container } from '../contact/types';

export type CardAccount = Pick<Container, 'name' | 'type'>;

/** One card of a file. Reading leaves out marks and accounts that are empty. */
export interface CardEntry {
  card: Card;
  marks?: Marks;
  accounts?: readonly CardAccount[];
}

/** Something on a card that was not read or kept as it stood: `vcard.notices.<kind>`. */
export interface Notice {
  kind:
    | 'damagedPhoto'
    | 'linkedPhoto'
    | 'extraPhoto'
    | 'attachment'
    | 'unreadableDate'
    | 'unreadableLine'
    | 'damagedText'
    | 'unfinishedCard';
  /** The vCard property, such as BDAY. */
  property: string;
}

export interface ReadEntry extends CardEntry {
  /** Counts the file's cards from 0. */
  position: number;
  notices: readonly Notice[];
}

export interface ReadSummary {
  count: number;
  /** The file starts or ends within a card, which was left out. */
  cutOff: boolean;
}
