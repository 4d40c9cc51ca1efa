/** Apple's URI scheme for a service that has none. */
export const NO_SCHEME = 'x-apple';

/** Each service under the name that iOS gives it, and its properties from before IMPP. */
export const MESSAGING_SERVICES = [
  { service: 'AIM', scheme: 'aim', properties: ['X-AIM'] },
  { service: 'ICQ', scheme: 'icq', properties: ['X-ICQ'] },
  { service: 'Jabber', scheme: 'xmpp', properties: ['X-JABBER'] },
  {
    service: 'GoogleTalk',
    scheme: 'xmpp',
    properties: ['X-GTALK', 'X-GOOGLE-TALK'],
  },
  { service: 'MSN', scheme: 'msnim', properties: ['X-MSN'] },
  {
    service: 'Skype',
    scheme: 'skype',
    properties: ['X-SKYPE', 'X-SKYPE-USERNAME'],
  },
  { service: 'Yahoo', scheme: 'ymsgr', properties: ['X-YAHOO'] },
  { service: '', scheme: NO_SCHEME, properties: ['X-MS-IMADDRESS'] },
  { service: 'GaduGadu', scheme: NO_SCHEME, properties: ['X-GADUGADU'] },
  { service: 'QQ', scheme: NO_SCHEME, properties: ['X-QQ'] },
];

export const schemeOf = (service: string) =>
  MESSAGING_SERVICES.find(known => known.service === service)?.scheme ??
  NO_SCHEME;

export const serviceOf = (scheme: string) =>
  MESSAGING_SERVICES.find(known => known.scheme === scheme.toLowerCase())
    ?.service ?? scheme;
