import path from 'node:path';
import { root } from './lib/run.mjs';
import { buildWeb } from './lib/web.mjs';

const [folder] = process.argv.slice(2);
buildWeb(folder ? path.resolve(process.env.INIT_CWD ?? '.', folder) : path.join(root, 'dist/web'));
