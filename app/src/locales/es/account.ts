import type {account as english} from '../en/account';

export const account: typeof english = {
  email: 'Correo de trabajo',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  server: {
    title: 'Conecta con tu organización',
    intro:
      'Pega el enlace de invitación que has recibido o escribe la dirección del servidor de tu organización.',
    address: 'Enlace de invitación o dirección del servidor',
    continue: 'Continuar',
    invalid: 'Escribe una dirección como rrhh.example.com.',
    unsafe: 'Usa una dirección que empiece por https://.',
    notOurs: 'En esta dirección no responde ningún servidor de Hrms.',
    current: 'Servidor: {{host}}',
    change: 'Cambiar de servidor',
  },
  signIn: {
    title: 'Iniciar sesión',
    submit: 'Iniciar sesión',
    forgot: '¿Has olvidado la contraseña?',
    invite: 'Tengo un código de invitación',
    new: 'Aún no hay ninguna organización',
    newHint: 'Crea la tuya para empezar. Tú la administrarás.',
    create: 'Crear organización',
    which: '¿En qué organización?',
    expired: 'Se ha cerrado tu sesión. Vuelve a iniciarla para continuar.',
  },
  create: {
    title: 'Crear organización',
    setupCode: 'Código de instalación',
    setupHint: 'El servidor muestra un enlace con este código al arrancar.',
    name: 'Nombre de la organización',
    office: 'Ubicación de la oficina',
    noOffice: 'Sin control de ubicación',
    officeSummary: '{{radiusM}} m alrededor de {{place}}',
    admin: 'Tu cuenta de administrador',
    adminName: 'Tu nombre',
    submit: 'Crear organización',
  },
  link: {
    leadsTo: 'Este enlace lleva a {{host}}',
    check: 'Continúa solo si es el servidor de tu organización.',
    unsafe: 'Este enlace no lleva a un servidor seguro y no se puede usar.',
    holder:
      'En {{organisation}}, como {{email}}. Si no eres tú, usa tu propio enlace o código.',
    replaces:
      'Si continúas, se cerrará la sesión de {{name}} en este dispositivo.',
  },
  invite: {
    title: 'Acepta tu invitación',
    intro:
      'Elige una contraseña. Entrarás con ella y con tu correo de trabajo.',
    whose: 'Esta invitación es para {{name}}',
    code: 'Código de invitación',
    submit: 'Aceptar invitación',
    inApp: 'Continuar en la app del móvil',
  },
  forgot: {
    title: '¿Has olvidado la contraseña?',
    intro: 'Te enviaremos un enlace y un código para elegir otra.',
    submit: 'Enviar correo',
    sent: 'Si {{email}} tiene una cuenta o una invitación, el correo está en camino. Su código vale una hora.',
    noMail:
      'Este servidor no envía correos. Pide a tu administrador que restablezca tu acceso y recibirás otro código.',
    haveCode: 'Ya tengo un código',
  },
  reset: {
    title: 'Elige una contraseña nueva',
    intro: 'Se cerrará tu sesión en tus otros dispositivos.',
    whose: 'Este código es para {{name}}',
    code: 'Código de recuperación',
    submit: 'Guardar contraseña',
  },
};
