import type { PhonePlatform } from '../../../src/services/Device';
import type { CloudServices } from '../../../src/services/Services';
import type { Disk } from '../disk';
import type { StandInFiles } from '../files';
import type { System } from '../system';

interface CloudSetup {
  platform: PhonePlatform;
  disk: Disk;
  files: StandInFiles;
  system: System;
  /** Without a backend, the cloud behaves as if the phone were offline. */
  apiUrl?: string;
}

// UNBUILT
export async function createStandInCloud(_setup: CloudSetup) {
  return { services: {} as CloudServices, controls: {} };
}
