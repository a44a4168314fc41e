import type * as en from '../en';

export const auth: typeof en.auth = {
  tagline: 'De la reunión al siguiente paso.',
  signIn: 'Iniciar sesión',
  signInTitle: 'Hola de nuevo',
  signUp: 'Crear cuenta',
  signUpTitle: 'Crea tu cuenta',
  goToSignUp: '¿Primera vez? Crea una cuenta',
  goToSignIn: 'Ya tengo una cuenta',
  name: 'Tu nombre',
  email: 'Correo',
  password: 'Contraseña',
  passwordHint: 'Al menos 8 caracteres',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  expired: 'Vuelve a iniciar sesión. Tus cambios y grabaciones sin enviar siguen en este teléfono.',
};
