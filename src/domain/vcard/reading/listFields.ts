import type { Label } from '../../contact/labels';
import type { PostalAddress, SocialProfile } from '../../contact/types';
import { ADDRESS_COMPANIONS, ADDRESS_PARTS } from '../addresses';
import { unescapeText } from '../escaping';
import { MESSAGING_SERVICES, NO_SCHEME, serviceOf } from '../messaging';
import {
  add,
  companionOf,
  groupLabel,
  keepAsExtra,
  labelOf,
  withSurplusInLast,
  type PropertyReader,
  type PropertyReaders,
} from './draft';
import { isExact, partsOf, textOf, type Property } from './property';

/** vCard 4.0 writes numbers and addresses as URIs. */
function withoutScheme(property: Property) {
  const text = textOf(property);
  return text.includes(':') && !isExact(property)
    ? text.replace(/^(tel|mailto):/i, '').replace(/;ext=/i, ';')
    : text;
}

const readAddress: PropertyReader = (draft, property) => {
  const address: PostalAddress = { label: labelOf(draft, property) };
  const parts = withSurplusInLast(partsOf(property), ADDRESS_PARTS.length);
  for (let i = 0; i < parts.length; i++) {
    if (parts[i]) address[ADDRESS_PARTS[i]] = parts[i];
  }
  if (property.head.group) {
    for (const { name, field, accepts } of ADDRESS_COMPANIONS) {
      const companion = companionOf(draft, property, name);
      if (!companion) continue;
      const text = textOf(companion);
      if (isExact(companion) || accepts.test(text)) address[field] ??= text;
      if (address[field] !== text) keepAsExtra(draft, companion);
    }
  }
  add(draft, 'addresses', address);
};

/** An ADR of vCard 4.0 may have no parts, and all its text in a parameter. */
export const readPrintedAddress: PropertyReader = (draft, property) => {
  const printed = property.head.parameters.get('LABEL');
  if (!printed) return;
  // RFC 6350 writes a line break there as \n, and RFC 6868 as ^n.
  const street = unescapeText(printed).replaceAll('^n', '\n');
  add(draft, 'addresses', { label: labelOf(draft, property), street });
};

const readMessagingUri: PropertyReader = (draft, property) => {
  const { parameters } = property.head;
  const uri = textOf(property);
  const scheme = /^([a-z][\w+.-]*):(?!\/\/)/i.exec(uri)?.[1];
  const named =
    parameters.get('X-SERVICE-TYPE') ?? parameters.get('SERVICE-TYPE');
  const username =
    scheme || isExact(property) ? uri.slice(uri.indexOf(':') + 1) : uri;
  if (username === '' && !isExact(property)) return;
  add(draft, 'messaging', {
    label: labelOf(draft, property),
    service: named ?? serviceOf(scheme ?? NO_SCHEME),
    username,
  });
};

const readSocialProfile: PropertyReader = (draft, property) => {
  const { parameters, types } = property.head;
  const profile: SocialProfile = {
    label: groupLabel(draft, property) ?? '',
    service:
      parameters.get('SERVICE-TYPE') ??
      types.find(type => !/^pref$/i.test(type)) ??
      types[0] ??
      '',
    username: parameters.get('X-USER') ?? parameters.get('USERNAME') ?? '',
  };
  const url = textOf(property);
  const userId = parameters.get('X-USERID');
  if (isExact(property) || !url.startsWith(`${NO_SCHEME}:`)) profile.url = url;
  else profile.username ||= url.slice(NO_SCHEME.length + 1);
  if (userId) profile.userId = userId;
  add(draft, 'socialProfiles', profile);
};

const handleOn =
  (service: string): PropertyReader =>
  (draft, property) =>
    add(draft, 'messaging', {
      label: labelOf(draft, property),
      service,
      username: textOf(property),
    });

const relation =
  (label?: Label): PropertyReader =>
  (draft, property) =>
    add(draft, 'relations', {
      label: label ?? labelOf(draft, property),
      name: textOf(property),
    });

/** One reader under the names that Thunderbird, Outlook, Evolution and KDE use. */
export const underVendorNames = (name: string, reader: PropertyReader) =>
  Object.fromEntries(
    ['X-', 'X-MS-', 'X-EVOLUTION-', 'X-KADDRESSBOOK-X-'].map(vendor => [
      vendor + name,
      reader,
    ]),
  );

export const LIST_READERS: PropertyReaders = {
  TEL: (draft, property) =>
    add(draft, 'phones', {
      label: labelOf(draft, property),
      number: withoutScheme(property),
    }),
  EMAIL: (draft, property) =>
    add(draft, 'emails', {
      label: labelOf(draft, property),
      address: withoutScheme(property),
    }),
  URL: (draft, property) =>
    add(draft, 'urls', {
      label: labelOf(draft, property),
      url: textOf(property),
    }),
  ADR: readAddress,
  IMPP: readMessagingUri,
  SOCIALPROFILE: readSocialProfile,
  'X-SOCIALPROFILE': readSocialProfile,
  RELATED: relation(),
  'X-ABRELATEDNAMES': relation(),
  ...underVendorNames('SPOUSE', relation('spouse')),
  ...underVendorNames('MANAGER', relation('manager')),
  ...underVendorNames('ASSISTANT', relation('assistant')),
  ...Object.fromEntries(
    MESSAGING_SERVICES.flatMap(({ service, properties }) =>
      properties.map(name => [name, handleOn(service)]),
    ),
  ),
};
