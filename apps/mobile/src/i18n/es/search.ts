import type * as en from '../en';

export const search: typeof en.search = {
  placeholder: 'Buscar en todo',
  emptyTitle: 'Encuentra lo que necesites',
  emptyMessage: 'Busca títulos, nombres, notas, correos y lo que se dijo en tus reuniones.',
  recent: 'Búsquedas recientes',
  clear: 'Borrar',
  clearRecent: 'Borrar búsquedas recientes',
  transcriptAt: 'Transcripción en {{time}}',
  noResults: 'Sin resultados',
  noResultsHint: 'Revisa la ortografía o usa menos palabras.',
  offline: 'Requiere conexión para buscar en transcripciones y correos completos.',
  failed: 'No pudimos buscar en transcripciones y correos completos.',
  truncated:
    'Puede haber más en transcripciones y correos antiguos. Añade una palabra para afinar.',
};
