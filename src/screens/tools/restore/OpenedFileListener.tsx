// UNBUILT
export const OpenedFileListener = () => null;
