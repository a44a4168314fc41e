import type * as en from '../en';

export const calendar: typeof en.calendar = {
  title: 'Agenda',
  showEvents: 'Mostrar eventos',
  readOnly: 'O Minuta nunca altera suas agendas.',
  connect: 'Mostrar minha agenda',
  denied: 'O Minuta não pode ler suas agendas. Permita o acesso nos ajustes do celular.',
  failed: 'Não conseguimos ler suas agendas.',
  untitled: 'Evento sem título',
  link: 'Vincular a projeto ou negócio',
  linked: 'Salvo como reunião e vinculado.',
};
