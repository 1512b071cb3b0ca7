import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { root } from '../../../../../scripts/lib/run.mjs';
import { bundleServer } from '../../../../../scripts/lib/server-bundle.mjs';

// Inside the project, where the packages that the bundle leaves out can be found.
const buildDir = path.join(root, 'test-output', `command-${randomUUID()}`);
let built;

export const removeCommand = () => fs.rmSync(buildDir, { recursive: true, force: true });

/** The bundled command, as operators run it, with a stub for the web app. */
export async function buildCommand() {
  await (built ??= bundleServer(path.join(buildDir, 'server')));
  fs.mkdirSync(path.join(buildDir, 'web'), { recursive: true });
  fs.writeFileSync(path.join(buildDir, 'web/index.html'), '<title>Web app</title>');
  return path.join(buildDir, 'server/main.js');
}

export function spawnCommand(command, args, { cwd, env }) {
  const child = spawn(process.execPath, [command, ...args], { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const running = {
    output: '',
    hasEnded: false,
    ended: once(child, 'close').then(([code]) => {
      running.hasEnded = true;
      return { code, output: running.output };
    }),
    signal(name: NodeJS.Signals) {
      child.kill(name);
      return running.ended;
    },
    async printed(pattern: RegExp) {
      while (!pattern.test(running.output)) {
        if (running.hasEnded)
          throw new Error(`The command ended before it printed ${pattern}:\n${running.output}`);
        await sleep(20);
      }
      return pattern.exec(running.output);
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (running.output += text));
  return running;
}
