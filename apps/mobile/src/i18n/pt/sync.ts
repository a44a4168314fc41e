import type * as en from '../en';

export const sync: typeof en.sync = {
  offline: 'Sem conexão',
  pending_one: '{{count}} alteração pendente',
  pending_other: '{{count}} alterações pendentes',
  sending_one: 'Sincronizando {{count}} alteração…',
  sending_other: 'Sincronizando {{count}} alterações…',
  rejected_one: '{{count}} alteração não foi salva',
  rejected_other: '{{count}} alterações não foram salvas',
  rejectedTitle: 'Alterações não salvas',
  emptyTitle: 'Nada para revisar',
  emptyMessage: 'Se uma alteração não puder ser salva, ela fica aqui com tudo o que você digitou.',
  correct: 'Corrigir',
  discardTitle: 'Descartar esta alteração?',
  discardMessage: 'O que você digitou será perdido. Não é possível desfazer.',
  keepAsNew: {
    project: 'Salvar como novo projeto',
    task: 'Salvar como nova tarefa',
    deal: 'Salvar como novo negócio',
    company: 'Salvar como nova empresa',
    contact: 'Salvar como novo contato',
    meeting: 'Salvar como nova reunião',
  },
  type: {
    link: 'Vínculo',
    next_step: 'Próximo passo',
    speaker: 'Participante',
    inbox_item: 'Item da caixa de entrada',
  },
};
