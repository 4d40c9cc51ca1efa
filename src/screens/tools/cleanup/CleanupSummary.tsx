// UNBUILT
export const CleanupSummary = () => null;
