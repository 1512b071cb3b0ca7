import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { bundleServer } from '../../../../../scripts/lib/server-bundle.mjs';
import { SERVER } from '../../../../../scripts/lib/set-up.mjs';
import { cachedFolder } from '../../../../../scripts/lib/stamps.mjs';

/** The bundled command, as operators run it, with a stub for the web app. */
export async function buildCommand() {
  const folder = await cachedFolder({ name: 'command', inputs: SERVER.inputs }, async (draft) => {
    await bundleServer(path.join(draft, 'server'));
    fs.mkdirSync(path.join(draft, 'web'));
    fs.writeFileSync(path.join(draft, 'web/index.html'), '<title>Web app</title>');
  });
  return path.join(folder, 'server/main.js');
}

export function spawnCommand(command, args, { cwd, env }) {
  // Optimising the embedded database's code would double the cost of a process that lives for seconds.
  const child = spawn(process.execPath, ['--liftoff-only', command, ...args], {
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
