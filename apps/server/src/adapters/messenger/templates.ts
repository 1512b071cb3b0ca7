import type { ChannelTemplate, SentTemplate, TemplateSection } from '../shared/adapter.ts';
import type { ChannelApi } from '../shared/api.ts';
import { type Fields, fieldsOf, itemsOf, textOf } from '../shared/lenient-json.ts';

/** Small enough for a page of the longest templates to stay within the size of answer that we read. */
const PAGE_SIZE = 25;
/** The vendor allows a business 6,000 templates. */
const MAX_PAGES = 6000 / PAGE_SIZE;
const FIELDS = 'name,language,status,category,components';
const SECTIONS = [
  { type: 'header', maxCharacters: 60 },
  { type: 'body', maxCharacters: 1024 },
  { type: 'footer', maxCharacters: 60 },
] as const;
const SLOT = /\{\{(\w+)\}\}/g;

const upper = (value: unknown): string => textOf(value).toUpperCase();
const isPosition = (name: string): boolean => /^\d+$/.test(name);

function needsOnlyText(component: Fields): boolean {
  switch (upper(component.type)) {
    case 'HEADER':
      return upper(component.format) === 'TEXT';
    case 'BODY':
    case 'FOOTER':
      return true;
    case 'BUTTONS':
      return itemsOf(component.buttons).every(
        ({ type, url }) =>
          ['QUICK_REPLY', 'PHONE_NUMBER', 'VOICE_CALL', 'URL'].includes(upper(type)) &&
          !textOf(url).includes('{{'),
      );
    default:
      return false;
  }
}

function readSection(section: (typeof SECTIONS)[number], source: string): TemplateSection {
  // Positions count from 1 in each section, so a header's and a body's would clash.
  const keyOf = (name: string): string =>
    section.type === 'header' && isPosition(name) ? `header.${name}` : name;
  const names = [...new Set(Array.from(source.matchAll(SLOT), ([, name = '']) => name))];
  if (names.every(isPosition)) names.sort((a, b) => Number(a) - Number(b));
  return {
    ...section,
    text: source.replace(SLOT, (_, name: string) => `{{${keyOf(name)}}}`),
    parameters: names.map((name) => ({ key: keyOf(name), name })),
  };
}

/** Null for one that is not approved, or needs more than text values. */
function readTemplate(item: Fields): ChannelTemplate | null {
  const components = itemsOf(item.components);
  const [name, language, category] = [textOf(item.name), textOf(item.language), upper(item.category)];
  const isUsable = upper(item.status) === 'APPROVED' && category !== 'AUTHENTICATION';
  if (!isUsable || !name || !language || !components.every(needsOnlyText)) return null;
  const sections = SECTIONS.flatMap((section) => {
    const text = textOf(components.find(({ type }) => upper(type) === upper(section.type))?.text);
    return text ? [readSection(section, text)] : [];
  });
  return sections.length > 0 ? { name, language, category, sections } : null;
}

export async function listTemplates(api: ChannelApi, businessRef: string): Promise<ChannelTemplate[]> {
  const templates: ChannelTemplate[] = [];
  const query = new URLSearchParams({ fields: FIELDS, status: 'APPROVED', limit: String(PAGE_SIZE) });
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const page = await api.ask(businessRef, `/message_templates?${query}`);
    templates.push(...itemsOf(page.data).flatMap((item) => readTemplate(item) ?? []));
    // `next` is never opened, as the token would go wherever it points.
    const { next, cursors } = fieldsOf(page.paging);
    const after = textOf(fieldsOf(cursors).after);
    if (!next || !after || after === query.get('after')) break;
    query.set('after', after);
  }
  return templates;
}

export function templateContent({ name, language, sections }: SentTemplate): Fields {
  const components = sections.map(({ type, values }) => ({
    type,
    parameters: values.map(({ name, text }) => ({
      type: 'text',
      ...(!isPosition(name) && { parameter_name: name }),
      text,
    })),
  }));
  return {
    name,
    language: { policy: 'deterministic', code: language },
    ...(components.length > 0 && { components }),
  };
}
