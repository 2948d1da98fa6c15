import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mobile, root } from './project';

export function run(program: string, args: string[], cwd: string = mobile): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(program, args, { cwd, maxBuffer: Infinity }, (error, stdout, stderr) => {
      if (error) reject(new Error(stderr || stdout || error.message));
      else resolve(stdout);
    });
  });
}

/** Runs a script of an installed package. */
export function runScript(script: string, args: string[], cwd?: string): Promise<string> {
  return run(process.execPath, [path.join(root, 'node_modules', script), ...args], cwd);
}

export async function inScratchFolder(work: (folder: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'cardlark-'));
  await work(folder).finally(() => rm(folder, { recursive: true }));
}
