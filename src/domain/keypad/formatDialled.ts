import { AsYouType, isSupportedCountry } from 'libphonenumber-js';

/** Groups the digits as the region writes them. A service code or a pause stays as typed. */
export const formatDialled = (dialled: string, region: string): string =>
  dialled.replace(/^\+?\d+/, number => {
    const country = isSupportedCountry(region) ? region : undefined;
    const grouped = new AsYouType(country).input(number);
    // The line must show exactly what will be dialled.
    return grouped.replace(/[^\d+]/g, '') === number ? grouped : number;
  });
