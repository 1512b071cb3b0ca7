import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { findPostgresBinaries } from './postgres-cluster.ts';

export const NGINX = '/usr/sbin/nginx';

const IS_INSTALLED = {
  // WITHOUT_POSTGRES=1 runs the tests as on a machine that has none.
  PostgreSQL: () => Boolean(findPostgresBinaries()) && !process.env.WITHOUT_POSTGRES,
  nginx: () => fs.existsSync(NGINX),
  openssl: () => !spawnSync('openssl', ['version']).error,
};

/** In CI, a missing program is a failure and not a reason to skip. */
export const canUse = (program: keyof typeof IS_INSTALLED) =>
  Boolean(process.env.CI) || IS_INSTALLED[program]();

export const missingPrograms = () => Object.keys(IS_INSTALLED).filter((program) => !canUse(program));
