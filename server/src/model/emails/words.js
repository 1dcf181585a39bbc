export const WORDS = {
  en: {
    codeSubject: (code) => `${code} is your Proof Service sign-in code`,
    codeIntro: 'Enter this code to sign in to Proof Service:',
    codeNote: 'It works once, for 10 minutes. If you did not ask for it, you can ignore this email.',
    longCodeSubject: 'Your long Proof Service sign-in code',
    longCodeIntro:
      'Many sign-in codes were asked for with your address, so for now Proof Service asks for this longer one:',
    longCodeNote:
      'It works once, for an hour. If you did not ask for it, you can ignore this email. Give it to nobody.',
    staffSubject: (company) => `Join ${company} on Proof Service`,
    staffIntro: (company) => `${company} has invited you to join its team on Proof Service.`,
    staffButton: 'Open Proof Service',
    clientSubject: (company) => `Follow your visits from ${company}`,
    clientIntro: (company) =>
      `${company} has invited you to its client portal, where you can follow visits as they happen and download their reports.`,
    clientButton: 'Open the portal',
    inviteNote: (email) => `Sign in with ${email} and accept the invite. You need no password.`,
  },
  es: {
    codeSubject: (code) => `${code} es tu código de acceso a Proof Service`,
    codeIntro: 'Escribe este código para entrar en Proof Service:',
    codeNote: 'Sirve una sola vez, durante 10 minutos. Si no lo pediste, puedes ignorar este correo.',
    longCodeSubject: 'Tu código largo de acceso a Proof Service',
    longCodeIntro:
      'Se han pedido muchos códigos con tu dirección, así que por ahora Proof Service pide este más largo:',
    longCodeNote:
      'Sirve una sola vez, durante una hora. Si no lo pediste, puedes ignorar este correo. No se lo des a nadie.',
    staffSubject: (company) => `Únete a ${company} en Proof Service`,
    staffIntro: (company) => `${company} te invita a unirte a su equipo en Proof Service.`,
    staffButton: 'Abrir Proof Service',
    clientSubject: (company) => `Sigue tus visitas de ${company}`,
    clientIntro: (company) =>
      `${company} te invita a su portal de clientes, donde puedes seguir las visitas en directo y descargar sus informes.`,
    clientButton: 'Abrir el portal',
    inviteNote: (email) => `Entra con ${email} y acepta la invitación. No necesitas contraseña.`,
  },
};
