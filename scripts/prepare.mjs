import path from 'node:path';
import { root } from './lib/run.mjs';
import { build, install } from './lib/set-up.mjs';

// npm runs this to make the package, from a checkout or a git URL. It also runs it after
// any install inside the checkout, which needs no build.
const isInCheckout = `${process.env.INIT_CWD}${path.sep}`.startsWith(root);
if (!isInCheckout || ['pack', 'publish'].includes(process.env.npm_command)) {
  await install();
  build();
}
