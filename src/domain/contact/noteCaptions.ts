// Every caption that a release has written into a note, with the standard one
// first. People's cards hold them, so none is ever changed or taken out.
import KNOWN from './knownCaptions.json';

export type CaptionKey = keyof typeof KNOWN;

/** What a note line calls each field, in one language. */
export type Captions = (key: CaptionKey) => string;

/** For lines that must not change with the language, as in a backup. */
export const standardCaptions: Captions = key => KNOWN[key][0];

const STANDARD_OF = new Map(
  Object.values(KNOWN).flatMap(all => all.map(one => [one, all[0]] as const)),
);

/** "Empresa: Acme" and "Firma: Acme" both become "Company: Acme". */
export function withStandardCaption(line: string) {
  if (KNOWN.isCompany.includes(line)) return standardCaptions('isCompany');
  for (const follower of [': ', ' (']) {
    const end = line.indexOf(follower);
    const standard = end > 0 && STANDARD_OF.get(line.slice(0, end));
    if (standard) return standard + line.slice(end);
  }
  return line;
}
