import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';

export function savedReplyRoutes(_api: Api, _context: Context): void {}
