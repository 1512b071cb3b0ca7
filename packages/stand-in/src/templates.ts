/** Message templates, in the form in which the vendor lists them and with the checks that it makes on a send. */
import { z } from 'zod';
import { badRequest } from './outcomes.ts';

export const wireTemplate = z.looseObject({
  name: z.string(),
  language: z.string().default('en'),
  status: z.string().default('APPROVED'),
  category: z.string().default('UTILITY'),
  components: z.array(z.looseObject({ type: z.string(), text: z.string().optional() })),
});
export type WireTemplate = z.infer<typeof wireTemplate>;

const parameter = z.object({
  type: z.literal('text'),
  text: z.string(),
  parameter_name: z.string().optional(),
});

export const templateSend = z.object({
  name: z.string(),
  language: z.object({ code: z.string() }),
  components: z.array(z.object({ type: z.string(), parameters: z.array(parameter) })).default([]),
});

const body = (text: string): object => ({ type: 'BODY', text });
const header = (text: string): object => ({ type: 'HEADER', format: 'TEXT', text });
const quickReply = (text: string): object => ({ type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text }] });

/** What every account starts with. The app must offer neither of the last two. */
export const SAMPLE_TEMPLATES = wireTemplate.array().parse([
  {
    name: 'follow_up',
    components: [
      body('Sorry for the wait. We have the answer to your question. Reply here and we will send it.'),
      quickReply('Go ahead'),
    ],
  },
  {
    name: 'follow_up',
    language: 'es',
    components: [
      body('Perdona la espera. Ya tenemos la respuesta a tu consulta. Contesta aquí y te la enviamos.'),
      quickReply('Adelante'),
    ],
  },
  {
    name: 'quote_ready',
    parameter_format: 'NAMED',
    components: [header('About quote {{quote}}'), body('Hello {{name}}, your quote is ready to see.')],
  },
  {
    name: 'order_update',
    components: [
      header('Order {{1}}'),
      body('Hello {{1}}, your order leaves our workshop on {{2}}.'),
      { type: 'FOOTER', text: 'Reply here with any question.' },
    ],
  },
  {
    name: 'new_season',
    category: 'MARKETING',
    components: [body('Hello {{1}}, the new collection is in. Would you like to see it?')],
  },
  { name: 'catalogue', components: [{ type: 'HEADER', format: 'IMAGE' }, body('Here is our catalogue.')] },
  { name: 'feedback', status: 'PENDING', components: [body('How did we do?')] },
]);

const UNSENDABLE: Record<string, number> = { PAUSED: 132015, DISABLED: 132016 };

function filled(text: string, given: z.infer<typeof parameter>[]): string {
  const slots = /\{\{(\w+)\}\}/g;
  if (new Set(text.match(slots)).size !== given.length) throw badRequest('Wrong parameter count.', 132000);
  return text.replace(slots, (_, name: string) => {
    const value = /^\d+$/.test(name)
      ? given.filter(({ parameter_name }) => !parameter_name)[Number(name) - 1]
      : given.find(({ parameter_name }) => parameter_name === name);
    if (!value) throw badRequest('A parameter does not match the template.', 132012);
    if (/^$|[\n\t]| {5}/.test(value.text)) throw badRequest('A parameter is empty or badly spaced.', 132018);
    return value.text;
  });
}

/** The text that the client's phone shows. */
export function renderTemplate(templates: WireTemplate[], sent: z.infer<typeof templateSend>): string {
  const template = templates.find(
    ({ name, language }) => name === sent.name && language === sent.language.code,
  );
  if (template?.status !== 'APPROVED') {
    const code = UNSENDABLE[template?.status ?? ''] ?? 132001;
    throw badRequest('The template cannot be sent in this language.', code);
  }
  const texts = template.components.flatMap(({ type, text }) => {
    const given = sent.components.find((component) => component.type.toUpperCase() === type);
    const shown = text && filled(text, given?.parameters ?? []);
    const maxLength = type === 'BODY' ? 1024 : 60;
    if (shown && [...shown].length > maxLength) throw badRequest('The text is too long.', 132005);
    return shown ?? [];
  });
  return texts.join('\n\n');
}
