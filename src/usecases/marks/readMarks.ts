import type { Marks } from '../../domain/contact/marks';
import type { Core } from '../../store/core';

/** Everyone's star, groups and first-seen date as they are now, by contact id. */
export async function readMarks(core: Core) {
  const [favorites, groups, { sightings }] = await Promise.all([
    core.favorites.load(),
    core.groups.load(),
    core.firstSeen.load(),
  ]);
  const stars = new Map(favorites.map(star => [star.contactId, star]));
  const memberships = new Map<string, Marks['groups']>();
  for (const { id, name, members } of groups) {
    for (const { contactId } of members) {
      const others = memberships.get(contactId) ?? [];
      memberships.set(contactId, [...others, { id, name }]);
    }
  }
  return (contactId: string): Marks => {
    const star = stars.get(contactId);
    return {
      favorite: star && { order: star.order, choices: star.choices },
      groups: memberships.get(contactId) ?? [],
      firstSeenAt: sightings[contactId]?.[0],
    };
  };
}
