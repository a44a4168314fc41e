import type * as en from '../en';

export const forms: typeof en.forms = {
  discardTitle: 'Descartar alterações?',
  discardMessage: 'O que você digitou ainda não foi salvo.',
  keepEditing: 'Continuar editando',
  choose: 'Escolher',
  clearField: 'Limpar {{label}}',
  date: 'Data',
  time: 'Hora',
  searchOrCreate: 'Busque ou crie pelo nome',
  createNamed: 'Criar “{{name}}”',
  removeNamed: 'Remover {{name}}',
  noOptions: 'Ainda não há nada aqui. Digite um nome para criar.',
};
