import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Runs a TypeScript server in a process of its own, until it logs its port. */
export async function startProcess(
  entry: string,
  env: NodeJS.ProcessEnv,
  nodeFlags: string[] = [],
) {
  const child = spawn(process.execPath, ['--import=tsx', ...nodeFlags, entry], {
    env,
  });
  const errorOutput = text(child.stderr);
  const exited = once(child, 'close');
  const log: Record<string, unknown>[] = [];

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const record = JSON.parse(line);
      log.push(record);
      if (record.port) resolve(record.port);
    });
    exited.then(async ([code]) =>
      reject(new Error(`Exit ${code}: ${await errorOutput}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    log,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The production entry, on loopback. */
export const startServerProcess = (
  env: NodeJS.ProcessEnv,
  nodeFlags?: string[],
) =>
  startProcess(
    path.join(__dirname, '../main.ts'),
    { HOST: '127.0.0.1', PORT: '0', MAIL_FROM: 'codes@tidykin.test', ...env },
    nodeFlags,
  );
