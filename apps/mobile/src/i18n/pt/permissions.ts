import type * as en from '../en/permissions';

export const permissions: typeof en.permissions = {
  microphone: 'O Minuta usa o microfone para gravar suas reuniões e seus pedidos por voz.',
  calendar: 'O Minuta lê seu calendário para mostrar suas próximas reuniões, sem alterar nada.',
};
