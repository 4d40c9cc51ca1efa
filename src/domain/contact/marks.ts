export const CONTACT_ACTIONS = ['call', 'text', 'faceTime', 'email'] as const;

export type ContactAction = (typeof CONTACT_ACTIONS)[number];

/** The number or address that the user picked for each one-tap action. */
export type ActionChoices = Partial<Record<ContactAction, string>>;

/** What Tidykin itself remembers about a person, beside the address book. */
export interface Marks {
  favorite?: { order: number; choices?: ActionChoices };
  /** A group is found by its id, else by its name, and made if there is none. */
  groups: { id?: string; name: string }[];
  /** Milliseconds since 1970. */
  firstSeenAt?: number;
}

export const hasStarOrGroup = ({ favorite, groups }: Marks) =>
  favorite !== undefined || groups.length > 0;

/** The marks of one person who was several cards. The first card's choices win. */
export function uniteMarks(all: readonly Marks[]): Marks {
  const stars = all.flatMap(marks => marks.favorite ?? []);
  const seen = all.flatMap(marks => marks.firstSeenAt ?? []);
  const groups = all.flatMap(marks => marks.groups);
  return {
    favorite: stars[0] && {
      order: Math.min(...stars.map(star => star.order)),
      choices: stars.find(star => star.choices)?.choices,
    },
    groups: [...new Map(groups.map(g => [g.id ?? g.name, g])).values()],
    firstSeenAt: seen.length > 0 ? Math.min(...seen) : undefined,
  };
}
