import type * as en from '../en';

export const search: typeof en.search = {
  placeholder: 'Buscar em tudo',
  emptyTitle: 'Encontre o que precisar',
  emptyMessage: 'Busque títulos, nomes, notas, e-mails e o que foi dito nas suas reuniões.',
  recent: 'Buscas recentes',
  clear: 'Limpar',
  clearRecent: 'Limpar buscas recentes',
  transcriptAt: 'Transcrição em {{time}}',
  noResults: 'Nenhum resultado',
  noResultsHint: 'Confira a grafia ou use menos palavras.',
  offline: 'Precisa de conexão para buscar em transcrições e e-mails completos.',
  failed: 'Não foi possível buscar em transcrições e e-mails completos.',
  truncated:
    'Pode haver mais em transcrições e e-mails antigos. Adicione uma palavra para refinar.',
};
