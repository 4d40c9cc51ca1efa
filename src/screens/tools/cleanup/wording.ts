import type {
  Card,
  ContactRecord,
  Container,
} from '../../../domain/contact/types';
import type { Formats } from '../../../i18n/formats';

/** Texts side by side, each once. */
export const listed = (texts: readonly string[]) =>
  [...new Set(texts)].join(' · ');

export const listNames = (cards: readonly Card[], format: Formats) =>
  listed(cards.map(format.name));

export const listAccounts = (
  records: readonly ContactRecord[],
  containers: readonly Container[],
  format: Formats,
) =>
  listed(
    records.map(({ containerId }) =>
      format.inline(
        format.account(containers.find(({ id }) => id === containerId)),
      ),
    ),
  );
