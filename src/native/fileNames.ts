const EXTENSION = /\.(vcf|vcard)$/i;
const DEFAULT_STEM = 'contacts';

/** A name holds 255 bytes on APFS, ext4 and F2FS: 60 characters of four, and ".vcf". */
const MAX_STEM_LENGTH = 60;

/** What a path, Windows or a cloud drive would misread, and marks that reorder a name. */
const UNSAFE = /[\p{Cc}\p{Cs}/\\:*?"<>|\u202a-\u202e\u2066-\u2069]+/gu;

/** A .vcf name that stays one file name wherever the file is sent. */
export function safeFileName(name: string): string {
  const readable = name.replace(EXTENSION, '').replace(UNSAFE, ' ');
  const stem = [...readable]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${stem || DEFAULT_STEM}.vcf`;
}

export const toFileUrl = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const fromFileUrl = (url: string) =>
  decodeURIComponent(url.slice('file://'.length));

/** The name that a URL ends in. A content:// URL often ends in a bare id instead. */
export function nameInUrl(url: string): string {
  const path = decodeURIComponent(url.replace(/[?#].*/, ''));
  const name = path.replace(/.*[/:]/s, '');
  return EXTENSION.test(name) ? name : `${DEFAULT_STEM}.vcf`;
}
