import {
  differenceInCalendarDays,
  differenceInMinutes,
  formatDistanceStrict,
  type Locale,
} from 'date-fns';
import type { TFunction } from 'i18next';
import { isStandardLabel, type Label } from '../domain/contact/labels';
import { displayName } from '../domain/contact/names';
import type { CaptionKey } from '../domain/contact/noteCaptions';
import type { Card, Container, PartialDate } from '../domain/contact/types';
import type { Clock } from '../services/Device';
import { isolate, leftToRight } from './bidi';
import { isRightToLeft, type Language } from './languages';

type Moment = Date | string | number;

// Any leap year lets 29 February be formatted without a year.
const LEAP_YEAR = 2000;
const NO_BREAK_SPACE = '\u00a0';
const RIGHT_TO_LEFT_SCRIPT = /[\u0590-\u06ff]/;

export type Formats = ReturnType<typeof createFormats>;

/** Dates, numbers and names as the app's language writes them. */
export function createFormats(
  language: Language,
  dates: Locale,
  t: TFunction,
  clock: Clock,
) {
  const rtl = isRightToLeft(language);

  // An Intl format is slow to make, and the first screen needs none.
  let numbers: Intl.NumberFormat | undefined;
  function number(value: number) {
    numbers ??= new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    return numbers.format(value);
  }

  function dateFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (moment: Moment) => {
      format ??= new Intl.DateTimeFormat(language, options);
      return format.format(new Date(moment));
    };
  }
  const date = dateFormat({ year: 'numeric', month: 'long', day: 'numeric' });
  const monthAndDay = dateFormat({ month: 'long', day: 'numeric' });
  const month = dateFormat({ month: 'long' });
  const time = dateFormat({ hour: 'numeric', minute: '2-digit' });

  function day(moment: Moment): string {
    const daysAgo = differenceInCalendarDays(clock.now(), moment);
    if (daysAgo === 0) return t('time.today');
    return daysAgo === 1 ? t('time.yesterday') : date(moment);
  }

  const inline = (text: string) =>
    rtl || RIGHT_TO_LEFT_SCRIPT.test(text) ? isolate(text) : text;

  /** One unbroken piece, whose Latin unit cannot reorder the Hebrew around it. */
  const sizeIn = (unit: 'kb' | 'mb' | 'gb', amount: number) =>
    inline(
      t(`size.${unit}`, { size: number(amount) }).replace(' ', NO_BREAK_SPACE),
    );

  function size(bytes: number): string {
    if (bytes >= 1e9) return sizeIn('gb', bytes / 1e9);
    if (bytes >= 1e6) return sizeIn('mb', bytes / 1e6);
    return sizeIn('kb', Math.ceil(bytes / 1e3));
  }

  return {
    time,
    /** "Today", "Yesterday" or the date. */
    day,
    dayAndTime: (moment: Moment) =>
      t('time.dayAndTime', { day: day(moment), time: time(moment) }),

    /** "just now" or "5 minutes ago". */
    ago: (moment: Moment): string =>
      differenceInMinutes(clock.now(), moment) < 1
        ? t('time.justNow')
        : formatDistanceStrict(moment, clock.now(), {
            addSuffix: true,
            locale: dates,
          }),

    month: (number: number) => month(new Date(LEAP_YEAR, number - 1, 15)),

    partialDate(value: PartialDate) {
      const noon = new Date(LEAP_YEAR, value.month - 1, value.day, 12);
      return value.year === undefined
        ? monthAndDay(noon)
        : date(noon.setFullYear(value.year));
    },

    number,

    size,
    /** "276 contacts · 1 MB". */
    backupContents: (backup: {
      contactCount: number;
      sizeBytes: number;
    }): string =>
      t('backups.contents', {
        count: backup.contactCount,
        size: size(backup.sizeBytes),
      }),

    /** A phone number, an address or a file name. */
    ltr: (text: string) => (rtl ? leftToRight(text) : text),
    /** The user's own text, such as a group's name, for use inside a sentence. */
    inline,
    /** What to call a card, alone or inside a sentence. */
    name: (card: Card) => inline(displayName(card) || t('common.noName')),

    label: (label: Label): string =>
      isStandardLabel(label) ? t(`labels.${label}`) : label,

    /** What a merge calls a field in the note. */
    caption: (key: CaptionKey): string => t(`fields.${key}`),

    account: (account?: Pick<Container, 'name'>): string =>
      account?.name || t('accounts.thisPhone'),
  };
}
