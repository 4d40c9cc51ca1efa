// UNBUILT
/** Opens the document picker, then the preview of the chosen file. */
export const useImportFile = (_purpose: 'import' | 'group') => async () => {};
