/** A native module rejects with an object that has a code, and is not always an Error. */
export const hasCode = (error: unknown, code: string) =>
  error instanceof Object && 'code' in error && error.code === code;
