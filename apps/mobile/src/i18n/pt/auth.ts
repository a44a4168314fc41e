import type * as en from '../en';

export const auth: typeof en.auth = {
  tagline: 'Da reunião ao próximo passo.',
  signIn: 'Entrar',
  signInTitle: 'Que bom ver você',
  signUp: 'Criar conta',
  signUpTitle: 'Crie sua conta',
  goToSignUp: 'Primeira vez? Crie uma conta',
  goToSignIn: 'Já tenho uma conta',
  name: 'Seu nome',
  email: 'E-mail',
  password: 'Senha',
  passwordHint: 'Pelo menos 8 caracteres',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  expired:
    'Entre novamente. Suas alterações e gravações não enviadas estão guardadas neste celular.',
  forgotPassword: 'Esqueceu a senha?',
  hostedLogin: 'Entrar pelo navegador',
  resetTitle: 'Redefina sua senha',
  resetIntro: 'Vamos enviar por e-mail um link para você escolher uma nova senha.',
  sendResetLink: 'Enviar link',
  resetLinkSent: 'Se {{email}} tiver uma conta, o link está a caminho. Ele vale por 30 minutos.',
  backToSignIn: 'Voltar para entrar',
  accountDeleted: 'Sua conta e seus dados foram excluídos.',
};
