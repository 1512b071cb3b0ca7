import {
  MAX_SAVED_REPLIES,
  newSavedReply,
  savedReply,
  savedReplyChange,
  savedReplyList,
} from '@sales-chat/core';
import { memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { type Api, done, DONE, idParams } from '../http/api.ts';
import { addSavedReply, changeSavedReply, deleteSavedReply, listSavedReplies } from './saved-replies.ts';

const WHO_MAY = 'For its author, or a head.';

export function savedReplyRoutes(api: Api, context: Context): void {
  api.get(
    '/saved-replies',
    { schema: { summary: 'List the company’s saved replies', response: { 200: savedReplyList } } },
    async ({ identity }) => ({ items: await listSavedReplies(context, memberOf(identity)) }),
  );

  api.post(
    '/saved-replies',
    {
      schema: {
        summary: 'Add a saved reply',
        description: `409 if the company has ${MAX_SAVED_REPLIES} already.`,
        body: newSavedReply,
        response: { 200: savedReply },
      },
    },
    ({ identity, body }) => addSavedReply(context, memberOf(identity), body),
  );

  api.patch(
    '/saved-replies/:id',
    {
      schema: {
        summary: 'Change a saved reply',
        description: WHO_MAY,
        params: idParams,
        body: savedReplyChange,
        response: { 200: savedReply },
      },
    },
    ({ identity, params, body }) => changeSavedReply(context, memberOf(identity), params.id, body),
  );

  api.delete(
    '/saved-replies/:id',
    {
      schema: {
        summary: 'Delete a saved reply',
        description: WHO_MAY,
        params: idParams,
        response: { 200: done },
      },
    },
    async ({ identity, params }) => {
      await deleteSavedReply(context, memberOf(identity), params.id);
      return DONE;
    },
  );
}
