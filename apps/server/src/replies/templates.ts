import {
  fillTemplate,
  MINUTE,
  SECOND,
  type Template,
  type TemplateChoice,
  templateValue,
  templateValueProblem,
} from '@sales-chat/core';
import { pick } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { ChannelError, type ChannelTemplate, type SentTemplate } from '../adapters/shared/adapter.ts';
import { openChannel } from '../channels/access.ts';
import { toRefusal } from '../channels/connections.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';

const CACHE_LIFE_MS = MINUTE;
const LIST_TIMEOUT_MS = 8 * SECOND;

/** Gives a channel's approved templates, as the vendor listed them within the last minute. */
export function templateLister(context: Context): (channelId: string) => Promise<ChannelTemplate[]> {
  const perf = { now: (): number => +context.now() };
  const cache = new LRUCache<string, ChannelTemplate[]>({
    max: 1000,
    ttl: CACHE_LIFE_MS,
    ttlResolution: 0,
    perf,
  });

  return async (channelId) => {
    const access = await openChannel(context, channelId);
    const { channel } = access;
    if (channel.type !== 'messenger') return [];
    if (access.failure) throw new Refusal('templates_refused');
    const businessRef = channel.business_ref ?? channel.parent_ref;
    if (!businessRef) throw new Refusal('no_business_account');

    // A change to any of these, made by any process, outdates the list.
    const key = [channelId, businessRef, channel.credential_sealed, channel.templates_stamp].join(' ');
    const cached = cache.get(key);
    if (cached) return cached;
    const templates = await access.adapter.business
      ?.listTemplates(access.account, businessRef, AbortSignal.timeout(LIST_TIMEOUT_MS))
      .catch((error: unknown) => {
        throw error instanceof ChannelError ? toRefusal(error.failure, 'templates_refused') : error;
      });
    cache.set(key, templates);
    return templates ?? [];
  };
}

export function toTemplate({ name, language, category, sections }: ChannelTemplate): Template {
  const keys = new Set(sections.flatMap(({ parameters }) => parameters.map(({ key }) => key)));
  const text = sections.map((section) => section.text).join('\n\n');
  const parameters = Array.from(keys, (key) => ({ key }));
  const limits = sections.map((section) => pick(section, ['text', 'maxCharacters']));
  return { name, language, category, text, parameters, sections: limits };
}

export interface FilledTemplate {
  /** What the client will read. */
  text: string;
  template: SentTemplate;
}

/** Refuses what the channel would, so that the manager can put it right before anything is stored. */
export function fillChoice(approved: ChannelTemplate[], choice: TemplateChoice): FilledTemplate {
  const { name, language, values } = choice;
  const chosen = approved.find((template) => template.name === name && template.language === language);
  if (!chosen) throw new Refusal('template_not_approved');

  const sections = chosen.sections
    .filter(({ parameters }) => parameters.length > 0)
    .map(({ type, parameters }) => ({
      type,
      values: parameters.map(({ key, name }) => {
        const problem = templateValueProblem(chosen, values, key);
        if (problem) throw new Refusal(problem);
        return { name, text: templateValue(values, key) };
      }),
    }));
  return { text: fillTemplate(toTemplate(chosen).text, values), template: { name, language, sections } };
}
