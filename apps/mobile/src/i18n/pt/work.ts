import type * as en from '../en';

export const work: typeof en.work = {
  anyStatus: 'Qualquer status',
  anyOwner: 'Qualquer pessoa',
  anyDate: 'Qualquer data',
  searchContacts: 'Buscar contatos',
  due: {
    overdue: 'Em atraso',
    today: 'Hoje',
    tomorrow: 'Amanhã',
    week: 'Próximos 7 dias',
    later: 'Mais adiante',
    none: 'Sem data',
    done: 'Concluídas',
  },
  showList: 'Ver como lista',
  showBoard: 'Ver como quadro',
  dealCount_one: '{{count}} negócio',
  dealCount_other: '{{count}} negócios',
  noMatchTitle: 'Nada corresponde a esses filtros',
  noMatchMessage: 'Mude um filtro ou limpe todos para ver tudo.',
  clearFilters: 'Limpar filtros',
  emptyMessage: {
    project: 'Um projeto reúne tarefas, reuniões e e-mails em um só lugar.',
    task: 'Anote o que precisa fazer ou transforme os próximos passos de uma reunião em tarefas.',
    deal: 'Acompanhe cada venda, do lead ao fechamento.',
    company: 'Veja juntos os negócios, contatos e reuniões de cada cliente.',
    contact: 'Adicione as pessoas com quem você trabalha ou importe de um arquivo.',
  },
};
