import { defineStrings, type Question } from '@/i18n';

export const teamStrings = defineStrings({
  en: {
    statuses: { active: 'Active', invited: 'Invited', deactivated: 'Deactivated' },
    invitationProblems: {
      mail_delayed: 'Mail not sent yet',
      mail_refused: 'Mail refused',
      withdrawn: 'Invitation withdrawn',
      lapsed: 'Invitation lapsed',
    },
    mailHelp: {
      mail_delayed: 'The mail server is not taking the invitation. It is tried again each minute.',
      mail_refused:
        'The mail server refused the invitation. If the address is wrong, withdraw it and invite the right one.',
    },
    checkAddress: 'Check the address',
    waiting: (count: number): string => `${count} waiting`,
    away: 'Away',
    awayHelp: 'They keep their clients, and heads of sales get those alerts too.',
    alertsOff: 'Alerts off',
    takesNewClients: 'Takes new clients',
    takesNewClientsHelp: 'In the rotation, and when clients are shared out.',
    name: 'Name (optional)',
    rename: 'Rename',
    renameHelp: 'The whole team sees it on their conversations and on the dashboard.',
    resend: 'Resend invitation',
    you: (name: string): string => `${name} (you)`,
    aloneTitle: 'No managers yet',
    aloneHelp: 'Invite your team, then assign each client to one of them.',
    invite: 'Invite',
    inviteTitle: 'Invite to the team',
    email: 'Email',
    emailHelp: 'They join by signing in with this address within 14 days.',
    role: 'Role',
    roleHelp: {
      manager: 'Sees and answers the conversations assigned to them.',
      head: 'Sees every conversation, and runs the team and channels.',
    },
    sendInvitation: 'Send invitation',
    invited: (email: string): string => `Invited ${email}`,
    reactivate: 'Reactivate',
    deactivate: (name: string): Question => ({
      title: `Deactivate ${name}?`,
      message:
        'They lose access at once. Their conversations become unassigned: clients who are waiting keep their place, and heads of sales get their alerts.',
      confirmLabel: 'Deactivate',
    }),
    leave: {
      title: 'Deactivate yourself?',
      message:
        'You lose access at once, and only another head of sales can let you back in. Your conversations become unassigned, and clients who are waiting keep their place.',
      confirmLabel: 'Deactivate',
    },
    withdraw: (email: string): Question => ({
      title: 'Withdraw the invitation?',
      message: `${email} will no longer be able to join. You can invite them again.`,
      confirmLabel: 'Withdraw invitation',
    }),
    stepDown: {
      title: 'Become a manager?',
      message:
        'You will see only the conversations assigned to you. Only another head of sales can undo this.',
      confirmLabel: 'Become a manager',
    },
  },
  es: {
    statuses: { active: 'En activo', invited: 'Invitación pendiente', deactivated: 'Cuenta desactivada' },
    invitationProblems: {
      mail_delayed: 'Correo aún sin enviar',
      mail_refused: 'Correo rechazado',
      withdrawn: 'Invitación retirada',
      lapsed: 'Invitación caducada',
    },
    mailHelp: {
      mail_delayed: 'El servidor de correo no acepta la invitación por ahora. Se reintenta cada minuto.',
      mail_refused:
        'El servidor de correo rechazó la invitación. Si la dirección está mal, retírala e invita a la correcta.',
    },
    checkAddress: 'Revisa la dirección',
    waiting: (count) => `${count} en espera`,
    away: 'Ausente',
    awayHelp: 'Conserva sus clientes, y la dirección de ventas también recibe esas alertas.',
    alertsOff: 'Alertas desactivadas',
    takesNewClients: 'Recibe clientes nuevos',
    takesNewClientsHelp: 'En la rotación y al repartir clientes.',
    name: 'Nombre (opcional)',
    rename: 'Cambiar el nombre',
    renameHelp: 'Todo el equipo lo ve en sus conversaciones y en el panel.',
    resend: 'Reenviar invitación',
    you: (name) => `${name} (tú)`,
    aloneTitle: 'Aún no hay comerciales',
    aloneHelp: 'Invita a tu equipo y asigna cada cliente a una persona.',
    invite: 'Invitar',
    inviteTitle: 'Invitar al equipo',
    email: 'Correo',
    emailHelp: 'Para unirse, debe iniciar sesión con esta dirección en un plazo de 14 días.',
    role: 'Función',
    roleHelp: {
      manager: 'Ve y responde las conversaciones que tiene asignadas.',
      head: 'Ve todas las conversaciones y gestiona el equipo y los canales.',
    },
    sendInvitation: 'Enviar invitación',
    invited: (email) => `Invitaste a ${email}`,
    reactivate: 'Reactivar',
    deactivate: (name) => ({
      title: `¿Desactivar a ${name}?`,
      message:
        'Pierde el acceso al instante. Sus conversaciones quedan sin asignar: los clientes que esperan conservan su puesto y la dirección de ventas recibe sus alertas.',
      confirmLabel: 'Desactivar',
    }),
    leave: {
      title: '¿Desactivar tu cuenta?',
      message:
        'Pierdes el acceso al instante y solo otra persona de la dirección de ventas puede devolvértelo. Tus conversaciones quedan sin asignar y los clientes que esperan conservan su puesto.',
      confirmLabel: 'Desactivar',
    },
    withdraw: (email) => ({
      title: '¿Retirar la invitación?',
      message: `${email} ya no podrá unirse. Puedes enviarle otra invitación.`,
      confirmLabel: 'Retirar invitación',
    }),
    stepDown: {
      title: '¿Pasar a comercial?',
      message:
        'Solo verás las conversaciones que tengas asignadas. Solo otra persona de la dirección de ventas puede deshacerlo.',
      confirmLabel: 'Pasar a comercial',
    },
  },
});
