import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { Problem } from '../domain/problem';
import { hasCode } from './hasCode';

/** NSFileWriteOutOfSpaceError, as react-native-fs names it. */
const IOS_OUT_OF_SPACE = 'NSCocoaErrorDomain:640';

/** A file system refuses writes a little before it reports no room at all. */
const HEADROOM_BYTES = 5 * 1024 * 1024;

export const freeBytes = async () => (await getFSInfo()).freeSpace;

/**
 * Turns a write's failure for lack of room into the problem `diskFull`. iOS
 * gives most failed writes no cause, so there the free space has to tell.
 */
export async function reportingDiskFull<Result>(
  write: Promise<Result>,
  neededBytes = 0,
): Promise<Result> {
  try {
    return await write;
  } catch (cause) {
    const full =
      String(cause).includes('ENOSPC') ||
      hasCode(cause, IOS_OUT_OF_SPACE) ||
      (await freeBytes()) < neededBytes + HEADROOM_BYTES;
    throw full ? new Problem('diskFull', {}, { cause }) : cause;
  }
}
