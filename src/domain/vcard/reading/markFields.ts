import { CONTACT_ACTIONS, type Marks } from '../../contact/marks';
import { isStarCategory, isUserGroup } from '../categories';
import { MAX_CARDS } from '../limits';
import { ACCOUNT, STAR } from '../ownNames';
import {
  keepAsExtra,
  type Draft,
  type PropertyReader,
  type PropertyReaders,
} from './draft';
import { isExact, partsOf } from './property';

const marksOf = (draft: Draft) => (draft.marks ??= { groups: [] });

/** Stars that have no order come after those that have, as the file lists them. */
const lastOrder = (draft: Draft) => MAX_CARDS + draft.position;

const readCategories: PropertyReader = (draft, property) => {
  for (const name of partsOf(property, ',')) {
    if (isExact(property) || isUserGroup(name)) {
      marksOf(draft).groups.push({ name });
    } else if (isStarCategory(name)) {
      marksOf(draft).favorite ??= { order: lastOrder(draft) };
    }
  }
};

const readStar: PropertyReader = (draft, property) => {
  const [order, ...choices] = partsOf(property);
  const favorite: Marks['favorite'] = {
    order: Number.isSafeInteger(Number(order))
      ? Number(order)
      : lastOrder(draft),
  };
  CONTACT_ACTIONS.forEach((action, index) => {
    if (choices[index]) (favorite.choices ??= {})[action] = choices[index];
  });
  marksOf(draft).favorite = favorite;
};

const readAccount: PropertyReader = (draft, property) => {
  const type = property.value;
  const name = property.head.parameters.get('X-NAME') ?? '';
  if (type === 'local' || type === 'cloud' || type === 'exchange') {
    if (draft.accounts) draft.accounts.push({ name, type });
    else draft.accounts = [{ name, type }];
  } else {
    keepAsExtra(draft, property);
  }
};

export const MARK_READERS: PropertyReaders = {
  CATEGORIES: readCategories,
  [STAR]: readStar,
  [ACCOUNT]: readAccount,
};
