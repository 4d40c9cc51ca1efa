import type { Label } from '../../contact/labels';
import { parseDate } from '../dates';
import { ANDROID_RELATIONS } from '../labelCodes';
import { add, keepAsExtra, type PropertyReader } from './draft';
import { partsOf } from './property';
import { appendText } from './textFields';

// By the TYPE numbers of ContactsContract.CommonDataKinds.Event. 0 is custom.
const EVENT_LABELS: Label[] = ['', 'anniversary', 'other', 'Birthday'];

/** Android exports the rows that vCard 2.1 lacks as their kind and their columns. */
export const readAndroidRow: PropertyReader = (draft, property) => {
  const [mimeType, ...columns] = partsOf(property);
  const [value = '', type, custom = ''] = columns;
  const kind = mimeType.replace('vnd.android.cursor.item/', '');
  const date = kind === 'contact_event' && parseDate(value);
  if (kind === 'nickname') {
    appendText(draft, 'nickname', value);
  } else if (date) {
    add(draft, 'dates', { label: EVENT_LABELS[Number(type)] || custom, date });
  } else if (kind === 'relation' && value) {
    const label = ANDROID_RELATIONS[Number(type) - 1] ?? custom;
    add(draft, 'relations', { label, name: value });
  } else if (columns.some(Boolean)) {
    keepAsExtra(draft, property, [kind, ...columns].filter(Boolean).join(', '));
  }
};
