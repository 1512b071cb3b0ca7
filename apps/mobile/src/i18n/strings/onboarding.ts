import { defineStrings } from '@/i18n';

export const onboardingStrings = defineStrings({
  en: {
    signIn: 'Sign in',
    promise: 'Every client who writes stays on top until someone answers.',
    server: 'Server address',
    serverPlaceholder: 'chat.company.com',
    serverHelp: 'It is in your invitation mail, or your head of sales knows it.',
    serverProblems: {
      malformed: 'Enter an address such as chat.company.com.',
      notHttps: 'This app needs a secure address, which begins with https://.',
      noAnswer: 'Nothing answered at that address. Check it, and your connection.',
      notOurs: 'That address answered, but not as a Sales Chat server.',
    },
    changeServer: (url: string): string => `Change server (${url.replace('https://', '')})`,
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
      `Joining a team? Ask its head of sales to invite ${email}, and your Inbox opens by itself.`,
    joined: (company: string): string => `You have joined ${company}.`,
    notAMember: {
      deactivated: {
        title: 'Your account was deactivated',
        intro: (company: string): string =>
          `To get back into ${company}, ask its head of sales to reactivate you.`,
      },
      lapsed: {
        title: 'Your invitation has lapsed',
        intro: (company: string): string => `To join ${company}, ask its head of sales to send it again.`,
      },
      withdrawn: {
        title: 'Your invitation was withdrawn',
        intro: (company: string): string => `To join ${company}, ask its head of sales to invite you again.`,
      },
    },
    opensByItself: (email: string): string =>
      `You are signed in as ${email}. Your Inbox opens as soon as you are let in.`,
    createOwn: 'Create a company of my own',
  },
  es: {
    signIn: 'Iniciar sesión',
    promise: 'Cada cliente que escribe queda arriba hasta que alguien le responde.',
    server: 'Dirección del servidor',
    serverPlaceholder: 'chat.empresa.com',
    serverHelp: 'Está en tu correo de invitación. Si no, pregunta a la dirección de ventas.',
    serverProblems: {
      malformed: 'Escribe una dirección como chat.empresa.com.',
      notHttps: 'La aplicación necesita una dirección segura, que empiece por https://.',
      noAnswer: 'Nadie respondió en esa dirección. Revísala, y revisa tu conexión.',
      notOurs: 'Esa dirección respondió, pero no es un servidor de Sales Chat.',
    },
    changeServer: (url) => `Cambiar de servidor (${url.replace('https://', '')})`,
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
      `¿Te unes a un equipo? Pide a su dirección de ventas que invite a ${email} y tu bandeja se abrirá sola.`,
    joined: (company) => `Te has unido a ${company}.`,
    notAMember: {
      deactivated: {
        title: 'Tu cuenta está desactivada',
        intro: (company) => `Para volver a ${company}, pide a su dirección de ventas que la reactive.`,
      },
      lapsed: {
        title: 'Tu invitación ha caducado',
        intro: (company) => `Para unirte a ${company}, pide a su dirección de ventas que la envíe de nuevo.`,
      },
      withdrawn: {
        title: 'Tu invitación se ha retirado',
        intro: (company) => `Para unirte a ${company}, pide a su dirección de ventas que te invite de nuevo.`,
      },
    },
    opensByItself: (email) =>
      `Has iniciado sesión como ${email}. Tu bandeja se abrirá en cuanto te den acceso.`,
    createOwn: 'Crear mi propia empresa',
  },
});
