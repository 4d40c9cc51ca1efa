import type { Core } from '../../src/store/core';

export interface BookSession {
  core: Core;
  /** A contact's place among the file's cards, from 0. */
  positionOf(contactId: string): number;
  /** Copies a file of this computer onto the phone, and gives its path there. */
  bringFile(path: string): Promise<string>;
  /** Runs the step that `--time` reports. */
  timed<Result>(step: () => Result | Promise<Result>): Promise<Result>;
}

/** Gives what to print: text as it is, anything else as JSON. */
export type BookCommand = (
  session: BookSession,
  argument: string,
) => Promise<unknown>;
