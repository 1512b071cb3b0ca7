import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { TestContext } from 'vitest';
import { listen } from '../../support/client.ts';
import { seedEmbeddedDatabase } from '../../support/databases.ts';
import { createPostgresDatabase, hasPostgres } from '../../support/postgres.ts';
import { startSmtpServer } from '../../support/smtp.ts';
import { SECRET_KEY } from './shop.ts';
import { spawnCommand } from './command.ts';
import { startOutsideWorld } from './outside.ts';

export const DATABASES = hasPostgres ? ['embedded', 'postgres'] : ['embedded'];

/** For a wait that includes a restart, a lease or a time limit of the server's. Only a hang should end it. */
export const LONG_WAIT = { timeout: 120_000, interval: 200 };

/** One installation, with real server processes, that ends with the test. By default on the quicker database. */
export async function newSite(test: TestContext, database = DATABASES.at(-1)) {
  const [outside, smtp] = await Promise.all([startOutsideWorld(), startSmtpServer()]);
  const postgres = database === 'postgres' ? await createPostgresDatabase() : null;
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'sales-chat-test-'));
  const env = {
    PORT: '0',
    DATA_DIR: path.join(dir, 'data'),
    DATABASE_URL: postgres?.url,
    ...outside.settings,
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const [processes, sockets] = [[], []];

  test.onTestFinished(async () => {
    for (const socket of sockets.splice(0)) socket.close();
    await Promise.all(processes.map((running) => running.signal('SIGKILL')));
    if (test.task.result.state === 'fail')
      console.log(processes.map(({ output }) => output.slice(-3000)).join('\n'));
    outside.close();
    await Promise.all([smtp.close(), postgres?.drop()]);
    fs.rmSync(dir, { recursive: true });
  });

  function spawn(args: string[] = [], overrides = {}) {
    processes.push(spawnCommand(args, { cwd: dir, env: { ...env, ...overrides } }));
    return processes.at(-1);
  }

  async function start(overrides = {}, args: string[] = []) {
    const { DATABASE_URL, DATA_DIR } = { ...env, ...overrides };
    if (!DATABASE_URL && DATA_DIR) seedEmbeddedDatabase(DATA_DIR);
    const running = spawn(args, overrides);
    const [, live, local] = await running.printed(/Listening on: .* port (\d+)\n|App: +http:\S+:(\d+)\S*\n/);
    site.url = `http://127.0.0.1:${live ?? local}`;
    return Object.assign(running, { url: site.url });
  }

  /** An open app: its socket, and the events that it got. Gives the refusal instead, if there is one. */
  async function openApp(server: { url: string }, token: string, options = {}) {
    const app = await listen(server, token, { reconnection: true, ...options });
    sockets.push(app);
    // Like the real app, it comes back when the server could not check its token, and fetches again once it has.
    let reconnections = 0;
    app.socket.on('connect', () => reconnections++);
    app.socket.on('connect_error', ({ message }) => {
      if (message === 'unavailable') setTimeout(() => sockets.includes(app) && app.socket.connect(), 200);
    });
    return { ...app, refetches: () => reconnections + app.payloads('inbox:stale').length };
  }

  const mail = { SMTP_URL: smtp.url, MAIL_FROM: 'chat@example.com' };
  const site = {
    /** Of the server that started last. */
    url: '',
    dir,
    env,
    mail,
    live: {
      ...mail,
      PUBLIC_URL: 'https://chat.example.com',
      SECRET_KEY,
      COMPANY_CREATORS: '*',
    },
    outside,
    smtp,
    spawn,
    start,
    openApp,
    run: (args: string[] = [], overrides = {}) => spawn(args, overrides).ended,
  };
  return site;
}
