// UNBUILT
export const BackupStatusCard = () => null;
