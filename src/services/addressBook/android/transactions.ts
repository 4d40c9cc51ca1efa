import type { AndroidOperation } from './types';

// TransactionTooLargeException's documentation: a process has one Binder buffer
// of 1 MB for all of its calls that are under way. This leaves room for the others.
const TRANSACTION_BYTES = 750_000;
// AbstractContactsProvider.MAX_OPERATIONS_PER_YIELD_POINT: the 500th is refused.
const TRANSACTION_OPERATIONS = 499;
// PhotoProcessor: the provider scales every photo down to 720 pixels a side at most.
const DISPLAY_PHOTO_PIXELS = 720;
// A JPEG of that size stays below this.
const PHOTO_BYTES = 500_000;
// A generous allowance for an operation's URI, column names and framing in a Parcel.
const OPERATION_BYTES = 600;

const decodedBytes = (base64: string) => (base64.length * 3) / 4;

/** A photo too large for a transaction is scaled as the provider would scale it anyway. */
export const photoForBinder = (base64: string): AndroidOperation['photo'] =>
  decodedBytes(base64) > PHOTO_BYTES
    ? { base64, shrinkToPixels: DISPLAY_PHOTO_PIXELS }
    : { base64 };

function parcelBytes({ values, photo }: AndroidOperation) {
  let bytes = OPERATION_BYTES;
  // A Parcel holds text as UTF-16.
  for (const column in values) bytes += 2 * (values[column]?.length ?? 0);
  return photo
    ? bytes + Math.min(decodedBytes(photo.base64), PHOTO_BYTES)
    : bytes;
}

/**
 * Divides steps, in order, into transactions that Android accepts. It fills the
 * last one first, since the steps that cannot be taken back come last.
 */
export function intoTransactions<
  Step extends { operations: AndroidOperation[] },
>(steps: readonly Step[]): Step[][] {
  const transactions: Step[][] = [];
  let count = Infinity;
  let bytes = 0;
  for (const step of [...steps].reverse()) {
    const size = step.operations.reduce(
      (sum, each) => sum + parcelBytes(each),
      0,
    );
    count += step.operations.length;
    bytes += size;
    if (count > TRANSACTION_OPERATIONS || bytes > TRANSACTION_BYTES) {
      transactions.unshift([]);
      count = step.operations.length;
      bytes = size;
    }
    transactions[0].unshift(step);
  }
  return transactions;
}
