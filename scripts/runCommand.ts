import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from './projectPaths';

/** Resolves with stdout. Rejects on a non-zero exit code, with stderr in the message. */
export async function runCommand(
  file: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd: PROJECT_ROOT,
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  const cliPath = `${PROJECT_ROOT}/node_modules/react-native/cli.js`;
  return runCommand(process.execPath, [cliPath, ...args]);
}
