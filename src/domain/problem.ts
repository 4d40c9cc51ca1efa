import type en from '../i18n/locales/en.json';

type WithoutPlural<Key> = Key extends `${infer Code}_${string}` ? Code : Key;

export type ProblemCode = WithoutPlural<keyof (typeof en)['problems']>;

/** A failure whose cause the user is told: `problems.<code>` in the locale files. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly values: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'Problem';
  }
}

export const isProblem = (
  error: unknown,
  code?: ProblemCode,
): error is Problem =>
  error instanceof Problem && (code === undefined || error.code === code);
