/** The parts of ADR, in order. Android keeps the neighborhood in the extended address. */
export const ADDRESS_PARTS = [
  'poBox',
  'neighborhood',
  'street',
  'city',
  'region',
  'postalCode',
  'country',
] as const;

/** What Apple writes beside an ADR, in its group. */
export const ADDRESS_COMPANIONS = [
  { name: 'X-ABADR', field: 'countryCode', accepts: /^[a-z]{2}$/i },
  { name: 'X-APPLE-SUBLOCALITY', field: 'neighborhood', accepts: /\S/ },
  { name: 'X-APPLE-SUBADMINISTRATIVEAREA', field: 'district', accepts: /\S/ },
] as const;
