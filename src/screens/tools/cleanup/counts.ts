import type { Findings } from '../../../store/cleanupState';

/** A set counts once, however many sections show it. */
export const countSets = ({ sets }: Findings) =>
  sets.clear.length + sets.doubtful.length;

export const countRemovable = ({ removable }: Findings) =>
  new Set(removable.noName.concat(removable.noPhoneOrEmail)).size;
