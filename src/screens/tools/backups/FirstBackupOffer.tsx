// UNBUILT
export const FirstBackupOffer = () => null;
