import { build } from '../../../../scripts/lib/set-up.mjs';
import { startTestServer } from '../../../server/test/support/server.ts';

build('build:database');
const server = await startTestServer();
process.on('disconnect', () => server.close().finally(() => process.exit()));
process.send!(server.url);
