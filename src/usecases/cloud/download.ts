import { ApiError, failedWith } from '../../api/failures';
import type { CloudBackup } from '../../api/schemas';
import { Problem } from '../../domain/problem';
import type { JobOptions } from '../../services/pacing';
import type { NamedFile } from '../../services/Sharing';
import type { Core } from '../../store/core';
import { backupName } from '../backups/catalog';
import { callAs, requireAccount } from './calls';
import { markLocal, refreshCloudList } from './cloudMarks';

const folderOf = (core: Core) => `${core.services.files.cacheDir}/cloud`;

export const removeDownload = (core: Core) =>
  core.services.files.remove(folderOf(core));

/** Fetches a backup for the restore preview, in place of the last one fetched. */
export async function downloadBackup(
  core: Core,
  { id, createdAt, sizeBytes }: CloudBackup,
  options: JobOptions = {},
): Promise<NamedFile> {
  const { files } = core.services;
  const { uid } = await requireAccount(core);
  const path = `${folderOf(core)}/${id}.vcf`;
  await removeDownload(core);
  if ((await files.freeBytes()) < sizeBytes) throw new Problem('diskFull');
  await files.makeDir(folderOf(core));
  try {
    await callAs(core, uid, api => api.download(id, path, options));
  } catch (error) {
    if (failedWith(error, 'notFound')) {
      await markLocal(core, backup => backup.id === id);
      await refreshCloudList(core, uid);
    }
    throw error;
  }
  if ((await files.size(path)) !== sizeBytes) {
    await removeDownload(core);
    throw new ApiError('unreachable');
  }
  return { path, name: backupName(createdAt) };
}
