import { defineStrings } from '../defineStrings';

export const teamStrings = defineStrings({
  en: {
    statuses: { active: 'Active', invited: 'Invited', deactivated: 'Deactivated' },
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
    deactivate: 'Deactivate',
    reactivate: 'Reactivate',
    deactivateTitle: (name: string): string => `Deactivate ${name}?`,
    deactivateOther:
      'They lose access at once. Their conversations become unassigned: clients who are waiting keep their place, and heads of sales get their alerts.',
    deactivateSelf:
      'You lose access at once, and only another head of sales can let you back in. Your conversations become unassigned, and clients who are waiting keep their place.',
    withdraw: 'Withdraw invitation',
    withdrawTitle: 'Withdraw the invitation?',
    withdrawMessage: (email: string): string =>
      `${email} will no longer be able to join. You can invite them again.`,
    stepDown: 'Become a manager',
    stepDownTitle: 'Become a manager?',
    stepDownMessage:
      'You will see only the conversations assigned to you. Only another head of sales can undo this.',
  },
  es: {
    statuses: { active: 'En activo', invited: 'Invitación pendiente', deactivated: 'Cuenta desactivada' },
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
    deactivate: 'Desactivar',
    reactivate: 'Reactivar',
    deactivateTitle: (name) => `¿Desactivar a ${name}?`,
    deactivateOther:
      'Pierde el acceso al instante. Sus conversaciones quedan sin asignar: los clientes que esperan conservan su puesto y la dirección de ventas recibe sus alertas.',
    deactivateSelf:
      'Pierdes el acceso al instante y solo otra persona de la dirección de ventas puede devolvértelo. Tus conversaciones quedan sin asignar y los clientes que esperan conservan su puesto.',
    withdraw: 'Retirar invitación',
    withdrawTitle: '¿Retirar la invitación?',
    withdrawMessage: (email) => `${email} ya no podrá unirse. Puedes enviarle otra invitación.`,
    stepDown: 'Pasar a comercial',
    stepDownTitle: '¿Pasar a comercial?',
    stepDownMessage:
      'Solo verás las conversaciones que tengas asignadas. Solo otra persona de la dirección de ventas puede deshacerlo.',
  },
});
