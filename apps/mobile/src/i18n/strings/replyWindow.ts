import { defineStrings } from '@/i18n';

export const replyWindowStrings = defineStrings({
  en: {
    closesIn: (wait: string): string => `The reply window closes in ${wait}.`,
    hasClosed: 'The reply window has closed.',
    templateOnly: 'Over 24 hours have passed. Until the client writes, only a template will reach them.',
    noTemplates:
      'Over 24 hours have passed, and this account has no approved template. No reply will reach the client until they write.',
    humanAgent: (wait: string): string =>
      `Over 24 hours have passed. If the channel allows it for this account, you can reply for another ${wait}.`,
    closed: 'Over 7 days have passed. No reply will reach the client until they write.',
    call: (phone: string): string => `Call ${phone}`,
    useTemplate: 'Send a template',
    noneApproved: 'This account has no approved template.',
    otherTemplate: 'Choose another',
    headingValue: 'Heading',
    numberedValue: (position: string): string => `Value ${position}`,
    valueMissing: 'Fill this in.',
    charge: 'The channel charges for this message.',
    marketingCharge: 'The channel charges for this message, at its higher marketing rate.',
    remindTomorrow: 'Remind me tomorrow',
    sendTemplate: 'Send template',
  },
  es: {
    closesIn: (wait) => `El plazo para responder acaba en ${wait}.`,
    hasClosed: 'Plazo vencido.',
    templateOnly: 'Pasaron más de 24 horas. Hasta que el cliente escriba, solo le llegará una plantilla.',
    noTemplates:
      'Pasaron más de 24 horas y esta cuenta no tiene plantillas aprobadas. Al cliente no le llegará nada hasta que escriba.',
    humanAgent: (wait) =>
      `Pasaron más de 24 horas. Si el canal se lo permite a esta cuenta, puedes responder durante ${wait} más.`,
    closed: 'Pasaron más de 7 días. Al cliente no le llegará nada hasta que escriba.',
    call: (phone) => `Llamar al ${phone}`,
    useTemplate: 'Enviar una plantilla',
    noneApproved: 'Esta cuenta no tiene plantillas aprobadas.',
    otherTemplate: 'Elegir otra',
    headingValue: 'Título',
    numberedValue: (position) => `Valor ${position}`,
    valueMissing: 'Completa este campo.',
    charge: 'El canal cobra por este mensaje.',
    marketingCharge: 'El canal cobra por este mensaje, con su tarifa de marketing, que es más alta.',
    remindTomorrow: 'Recordarme mañana',
    sendTemplate: 'Enviar plantilla',
  },
});
