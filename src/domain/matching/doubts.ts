import type { PartialDate } from '../contact/types';
import { inBoth, some } from './collections';
import { compareNames } from './nameAgreement';
import { detailsOf, likelyMobilesOf, mobilesOf, type Person } from './person';
import { hasBothParts, namesGeneration, type Name } from './readName';
import { isEmailLine } from './ruleKeys';
import type { Doubt } from './types';

/** The phones and emails that are not personal: cards with unlike names hold them. */
export type SharedLines = ReadonlySet<string>;

const anyPair = <Item>(
  a: readonly Item[],
  b: readonly Item[],
  test: (a: Item, b: Item) => boolean,
) => a.some(first => b.some(second => test(first, second)));

const datesDiffer = (a: PartialDate, b: PartialDate) =>
  a.month !== b.month ||
  a.day !== b.day ||
  (a.year ?? b.year) !== (b.year ?? a.year);

const suffixesDiffer = (a: Name, b: Name) =>
  a.suffix !== '' && b.suffix !== '' && a.suffix !== b.suffix;

const hasOwnMobile = (person: Person, other: Person) =>
  some(
    likelyMobilesOf(person),
    line => !other.lines.has(line) && !likelyMobilesOf(other).has(line),
  );

const mobilesDiffer = (a: Person, b: Person) =>
  hasOwnMobile(a, b) && hasOwnMobile(b, a);

const isMobileOf = (a: Person, b: Person, line: string) =>
  mobilesOf(a).has(line) || mobilesOf(b).has(line);

const hasFullName = ({ names }: Person) => names.some(name => name.full);

/** Beside "Ana Ruiz", the cards "Ana" and "Ruiz" need not agree with each other. */
const decidingNames = (person: Person) =>
  person.names.length > 1 && hasFullName(person)
    ? person.names.filter(hasBothParts)
    : person.names;

function namesAgree(a: Person, b: Person) {
  const mobilesVouch = () =>
    inBoth(a.lines, b.lines).some(line => isMobileOf(a, b, line)) &&
    !mobilesDiffer(a, b);
  return !anyPair(decidingNames(a), decidingNames(b), (first, second) => {
    const likeness = compareNames(first, second);
    return likeness === 'unlike' || (likeness === 'loose' && !mobilesVouch());
  });
}

/** A home email beside a work email tells nothing; two home emails do. */
function detailsDiffer(a: Person, b: Person, shared: SharedLines) {
  const hasOwn = (values: Set<string>) =>
    some(values, value => !shared.has(value));
  return some(detailsOf(b), ([kind, theirs]) => {
    const ours = detailsOf(a).get(kind);
    return (
      ours !== undefined &&
      hasOwn(ours) &&
      hasOwn(theirs) &&
      inBoth(ours, theirs).length === 0
    );
  });
}

function differencesBesideName(a: Person, b: Person, shared: SharedLines) {
  const common = inBoth(a.lines, b.lines);
  // A father and his son can share a name and a landline, but hardly these.
  const sharePrivateLine = common.some(
    line => !shared.has(line) && (isEmailLine(line) || isMobileOf(a, b, line)),
  );
  const onlyOneIsJunior =
    a.names.some(namesGeneration) !== b.names.some(namesGeneration);

  const found: Doubt[] = [];
  if (
    anyPair(a.names, b.names, suffixesDiffer) ||
    (onlyOneIsJunior && !sharePrivateLine)
  ) {
    found.push('differentSuffixes');
  }
  if (anyPair(a.birthdays, b.birthdays, datesDiffer)) {
    found.push('differentBirthdays');
  }
  if (!sharePrivateLine && mobilesDiffer(a, b)) found.push('differentMobiles');
  else if (common.length === 0 && detailsDiffer(a, b, shared)) {
    found.push('differentDetails');
  }
  return found;
}

/** All that tells two people apart. */
export function differences(
  a: Person,
  b: Person,
  shared: SharedLines,
): Doubt[] {
  const others = differencesBesideName(a, b, shared);
  return namesAgree(a, b) ? others : ['differentNames', ...others];
}

/** Why two people whom a rule joins are not clearly one. Never empty. */
export function doubtsAbout(
  a: Person,
  b: Person,
  shared: SharedLines,
): Doubt[] {
  const common = inBoth(a.lines, b.lines);
  const haveSame = (form: 'matched' | 'full') =>
    anyPair(
      a.names,
      b.names,
      (ours, theirs) => !!ours[form] && ours[form] === theirs[form],
    );

  if (common.length === 0 && !haveSame('matched')) {
    return ['similarNameOnly', ...differencesBesideName(a, b, shared)];
  }
  const found = differences(a, b, shared);
  if (found.length > 0) return found;
  if (common.some(line => !shared.has(line)) || haveSame('full')) {
    return ['fitsSeveralPeople'];
  }
  return [common.length > 0 ? 'sharedLine' : 'partialNameOnly'];
}

/** A line is personal when all who hold it have agreeing names. */
export function isPersonal(holders: readonly Person[]) {
  const anyIsFull = holders.some(hasFullName);
  const deciding = holders.filter(
    ({ names }) => !anyIsFull || names.some(hasBothParts),
  );
  const checked = new Set<string>();
  return deciding.every(holder => {
    const spelling = holder.names.map(name => name.key).join();
    if (checked.has(spelling)) return true;
    checked.add(spelling);
    return holders.every(
      other => other === holder || namesAgree(holder, other),
    );
  });
}
