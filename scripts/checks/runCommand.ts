import { execSync } from 'node:child_process';

/** Runs `command` without prompts and returns its standard output. Throws on a non-zero exit code. */
export function runCommand(command: string, workingDirectory: string): string {
  return execSync(command, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
