// Google exports its own lists as categories, beside the user's groups.
const EVERYONE = /^(\* |System Group: )?my ?contacts$/i;
const STARRED = /^(\* )?starred( in android)?$/i;

export const isStarCategory = (name: string) => STARRED.test(name);

export const isUserGroup = (name: string) =>
  name !== '' && !EVERYONE.test(name) && !STARRED.test(name);
