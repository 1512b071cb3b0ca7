import { defineStrings } from '../defineStrings';

export const onboardingStrings = defineStrings({
  en: {
    signIn: 'Sign in',
    promise: 'Every client who writes stays on top until someone answers.',
    email: 'Email',
    emailPlaceholder: 'name@company.com',
    continue: 'Continue',
    codeTitle: 'Check your mail',
    codeSentTo: (email: string): string => `Enter the 6 digits that we sent to ${email}.`,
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
    codeTitle: 'Revisa tu buzón',
    codeSentTo: (email) => `Escribe las 6 cifras que enviamos a ${email}.`,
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
