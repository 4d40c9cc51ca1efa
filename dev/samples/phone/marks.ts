import type { Marks } from '../../../src/domain/contact/marks';
import type { Card } from '../../../src/domain/contact/types';

const FAVORITES = ['Sofía', 'Mama', 'Amara', 'Papa', 'Aiko'];

const GROUPS = {
  Family: ['Mama', 'Papa', 'Sofía', 'Abuela'],
  'Book club': ['Amara', 'Aiko', 'Beatrice', 'Charlie', 'Daniel', 'Leo'],
  'Sunday hikes': ['Leo', 'Sofía', 'Daniel'],
};

/** The star and groups of someone in the close circle, by their given name. */
export function sampleMarks({ givenName = '' }: Card): Marks {
  const order = FAVORITES.indexOf(givenName);
  return {
    favorite: order < 0 ? undefined : { order },
    groups: Object.entries(GROUPS).flatMap(([name, members]) =>
      members.includes(givenName) ? { name } : [],
    ),
  };
}
