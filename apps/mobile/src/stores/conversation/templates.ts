import { MINUTE, type ConversationRow, type Template } from '@sales-chat/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getStrings } from '@/i18n';
import { replyWindowStrings } from '@/i18n/strings/replyWindow';
import { conversationPath, request } from '@/services/api/client';
import { queryClient } from '@/stores/shared/queries';
import { nameToGreet } from './savedReplies';

/** Templates change at the vendor, which sends the app no event. */
const FRESH_MS = MINUTE;

const templatesKey = (channelId: string): string[] => ['templates', channelId];

/** False while that is not known. */
export const hasNoTemplates = (channelId: string): boolean =>
  queryClient.getQueryData<Template[]>(templatesKey(channelId))?.length === 0;

/** Cached by channel, as all of a channel's conversations have the same templates. */
export function useTemplates({ id, channelId }: ConversationRow, enabled = true): UseQueryResult<Template[]> {
  return useQuery({
    queryKey: templatesKey(channelId),
    enabled,
    queryFn: async () =>
      (await request<{ items: Template[] }>('GET', `${conversationPath(id)}/templates`)).items,
    staleTime: FRESH_MS,
  });
}

/** A key is a position such as "2" or "header.1", or a name such as "order_number". A heading has one value. */
export function valueLabel(key: string): string {
  const strings = getStrings(replyWindowStrings);
  if (key.startsWith('header.')) return strings.headingValue;
  if (/^\d+$/.test(key)) return strings.numberedValue(key);
  return key.charAt(0).toUpperCase() + key.slice(1).replaceAll('_', ' ');
}

const CLIENT_NAME_KEY = /(^|\.)((first|client|customer)_)?(name|nombre)$/;

/** A value that plainly asks for the client's name starts filled in. */
export function startingValues(
  { parameters }: Template,
  { contact }: ConversationRow,
): Record<string, string> {
  const name = nameToGreet(contact) ?? '';
  return Object.fromEntries(parameters.map(({ key }) => [key, CLIENT_NAME_KEY.test(key) ? name : '']));
}
