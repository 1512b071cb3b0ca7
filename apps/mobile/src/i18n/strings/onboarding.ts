import { defineStrings } from '@/i18n';

export const onboardingStrings = defineStrings({
  en: {
    signIn: 'Sign in',
    promise: 'Every client who writes stays on top until someone answers.',
    email: 'Email',
    emailPlaceholder: 'name@company.com',
    continue: 'Continue',
    codeTitle: 'Enter your code',
    whereCodeIs: {
      mail: (email: string): string => `We sent 6 digits to ${email}.`,
      terminal: (email: string): string => `The 6 digits for ${email} are printed in the server’s terminal.`,
      fixed: (email: string): string => `In local mode no mail is sent. The code for ${email} is 000000.`,
    },
    code: 'Code',
    sendAgain: 'Send again',
    sentAgain: 'A new code is on its way.',
    changeAddress: 'Use another address',
    companyTitle: 'Create company',
    companyIntro: 'You will be its head of sales. Next, you connect a channel and invite your managers.',
    companyName: 'Company name',
    createCompany: 'Create company',
    joining: (email: string): string =>
      `Joining a team? Ask its head of sales to invite ${email}, then sign in again.`,
  },
  es: {
    signIn: 'Iniciar sesión',
    promise: 'Cada cliente que escribe queda arriba hasta que alguien le responde.',
    email: 'Correo',
    emailPlaceholder: 'nombre@empresa.com',
    continue: 'Continuar',
    codeTitle: 'Escribe tu código',
    whereCodeIs: {
      mail: (email) => `Enviamos 6 cifras a ${email}.`,
      terminal: (email) => `Las 6 cifras para ${email} aparecen en la terminal del servidor.`,
      fixed: (email) => `En modo local no se envían correos. El código de ${email} es 000000.`,
    },
    code: 'Código',
    sendAgain: 'Enviar de nuevo',
    sentAgain: 'Te enviamos un código nuevo.',
    changeAddress: 'Usar otra dirección',
    companyTitle: 'Crear empresa',
    companyIntro:
      'Llevarás su dirección de ventas. Después conectarás un canal e invitarás a tus comerciales.',
    companyName: 'Nombre de la empresa',
    createCompany: 'Crear empresa',
    joining: (email) =>
      `¿Te unes a un equipo? Pide a su dirección de ventas que invite a ${email} y vuelve a iniciar sesión.`,
  },
});
