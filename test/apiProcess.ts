import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const SERVER_DIRECTORY = path.join(__dirname, '../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const OUTPUT_TIMEOUT_MS = 90_000;

export type ApiProcess = {
  url: string;
  /** Resolves with the oldest unread sign-in code that the server printed for `email`. */
  readCode: (email: string) => Promise<string>;
  stop: () => Promise<void>;
};

/** Starts the real server on a free loopback port, with a temporary database. */
export async function startApiProcess(extraArguments: string[] = []): Promise<ApiProcess> {
  const commandArguments = ['-m', 'dev.api', '--temporary', '--port', '0', ...extraArguments];
  const child = spawn(PYTHON_PATH, commandArguments, { cwd: SERVER_DIRECTORY });
  const exit = once(child, 'exit');
  let unreadOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (unreadOutput += chunk));
  }

  /** Waits for `prefix` in the output, consumes it, and returns the word after it. */
  async function readWordAfter(prefix: string): Promise<string> {
    const deadlineMs = Date.now() + OUTPUT_TIMEOUT_MS;
    while (child.exitCode === null && Date.now() < deadlineMs) {
      const word = unreadOutput.split(prefix)[1]?.match(/^(\S+)\s/)?.[1];
      if (word) {
        unreadOutput = unreadOutput.replace(prefix, '');
        return word;
      }
      await sleep(5);
    }
    child.kill();
    throw new Error(`The server did not print "${prefix}". Its output:\n${unreadOutput}`);
  }

  return {
    url: await readWordAfter('Uvicorn running on '),
    readCode: (email) => readWordAfter(`Sign-in code for ${email}: `),
    async stop() {
      child.kill();
      await exit;
    }
  };
}
