import multipart, { type MultipartFile } from '@fastify/multipart';
import staticFiles from '@fastify/static';
import { attachment, MAX_PHOTO_BYTES, mediaLink } from '@sales-chat/core';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import { authenticate } from '../auth/sessions.ts';
import { type Identity, memberOf } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import type { MediaRecord } from '../database/schema.ts';
import { addRoute, type Api, idParams } from '../http/api.ts';
import { PDF, UNKNOWN_TYPE } from './file-types.ts';
import { isValidLink, mediaFolder, signedMediaPath } from './files.ts';
import { storeUpload } from './uploads.ts';

/** Types that a browser shows without running anything. Any other is sent as a download. */
const INERT_TYPE = /^(image\/(jpeg|png|webp|gif)|(audio|video)\/[a-z0-9.-]+)(;[\w =.-]*)?$/;

/** Without its own origin, the browser's player may not fetch the file that it is to play. */
const NO_SCRIPT_POLICY = "default-src 'none'; media-src 'self'; sandbox allow-same-origin";

async function findMedia(db: Database, id: string): Promise<MediaRecord> {
  const media =
    isId(id) && (await db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst());
  if (!media) throw new Refusal('forbidden');
  if (media.size === null) throw new Refusal('media_not_ready');
  return media;
}

const findVisibleMedia = (context: Context, identity: Identity, id: string): Promise<MediaRecord> =>
  asMember(context, memberOf(identity), (tx) => findMedia(tx, id));

function malformed(): never {
  throw new Refusal('bad_request', 'Send the file as the multipart field "file".');
}

async function* contentOf({ file }: MultipartFile): AsyncIterable<Uint8Array> {
  try {
    yield* file;
  } catch {
    malformed();
  }
  if (file.truncated) throw new Refusal('photo_too_large');
}

export async function uploadRoutes(api: Api, context: Context): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
    throwFileSizeLimit: false,
  });

  addRoute(api, 'POST', '/attachments', {
    summary: 'Upload a photo or a PDF for a reply',
    description: 'Multipart field `file`, up to 10 MB. 400 unless its content is a photo or a PDF.',
    querystring: z.object({
      name: z.string().optional().describe('A PDF’s file name, in place of the one in the form.'),
    }),
    response: attachment,
    async handler(request) {
      const actor = memberOf(request.identity);
      // The form's own framing is allowed for, so that only a file that cannot fit is refused unread.
      if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + 65_536)
        throw new Refusal('photo_too_large');
      const part = (await request.file().catch(malformed)) ?? malformed();
      const name = request.query.name ?? part.filename ?? '';
      return storeUpload(context, actor, { name, content: contentOf(part) });
    },
  });

  addRoute(api, 'GET', '/media/:id/link', {
    summary: 'Get a short-lived link to an attachment',
    params: idParams,
    response: mediaLink,
    handler: async ({ identity, params }) => ({
      url: signedMediaPath(context, (await findVisibleMedia(context, identity, params.id)).id),
    }),
  });
}

export function mediaRoutes(api: Api, context: Context): void {
  // It answers range requests, without which Safari plays no audio or video.
  void api.register(staticFiles, { serve: false, contentType: false, cacheControl: false });

  // A wildcard, as a long name would pass the router's limit for a parameter.
  for (const path of ['/media/:id', '/media/:id/file/*'])
    addRoute(api, 'GET', path, {
      summary: 'Fetch an attachment, with the token or by a signed link',
      hide: path.endsWith('*'),
      params: idParams,
      querystring: z.object({ expires: z.string().optional(), signature: z.string().optional() }),
      async handler(request, reply) {
        const { id } = request.params;
        const { expires = '', signature } = request.query;
        if (signature !== undefined && !isValidLink(context, id, expires, signature))
          throw new Refusal('forbidden');
        const media = signature
          ? await findMedia(context.db, id)
          : await findVisibleMedia(context, await authenticate(context, request), id);

        const isInert = INERT_TYPE.test(media.mime);
        const name = (media.name ?? media.id).replace(/[/\\]/g, '_');
        // Left to itself, the library would send accented letters as bare Latin-1 bytes.
        const options = { type: isInert ? 'inline' : 'attachment', fallback: name.replace(/[^ -~]/g, '_') };
        return reply
          .type(isInert || media.mime === PDF ? media.mime : UNKNOWN_TYPE)
          .header('content-disposition', contentDisposition(name, options))
          .header('content-security-policy', NO_SCRIPT_POLICY)
          .header('cache-control', 'private, no-cache')
          .sendFile(media.id, mediaFolder(context.settings));
      },
    });
}
