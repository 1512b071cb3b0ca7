import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { root } from '../../../../../scripts/lib/run.mjs';
import { build } from '../../../../../scripts/lib/set-up.mjs';

const FOLDER = path.join(root, 'test-output/command');

/** The bundled command, as operators run it, with a stub for the web app. */
const COMMAND = path.join(FOLDER, 'server/main.js');

export function buildCommand() {
  build('build:server');
  fs.cpSync(path.join(root, 'dist/server'), path.join(FOLDER, 'server'), { recursive: true });
  fs.mkdirSync(path.join(FOLDER, 'web'), { recursive: true });
  fs.writeFileSync(path.join(FOLDER, 'web/index.html'), '<title>Web app</title>');
}

export function spawnCommand(args, { cwd, env }) {
  // Optimising the embedded database's code would double the cost of a process that lives for seconds.
  const child = spawn(process.execPath, ['--liftoff-only', COMMAND, ...args], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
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
