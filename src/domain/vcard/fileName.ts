// At four bytes each, these stay under the 255 bytes that APFS and ext4 allow.
const MAX_CHARACTERS = 50;
const NOT_WORDS = /[^\p{L}\p{M}\p{N}_()-]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A name that is safe in a path, in a URL and on the recipient's computer. */
export function vcardFileName(title: string): string {
  const words = title.replace(NOT_WORDS, ' ').replace(/^[ -]+/, '');
  const name = [...words].slice(0, MAX_CHARACTERS).join('').trim();
  return `${name.replace(WINDOWS_DEVICE, '$&_') || 'contacts'}.vcf`;
}
