import type * as en from '../en';

export const work: typeof en.work = {
  anyStatus: 'Cualquier estado',
  anyOwner: 'Cualquier persona',
  anyDate: 'Cualquier fecha',
  searchContacts: 'Buscar contactos',
  due: {
    overdue: 'Con retraso',
    today: 'Hoy',
    tomorrow: 'Mañana',
    week: 'Próximos 7 días',
    later: 'Más adelante',
    none: 'Sin fecha',
    done: 'Completadas',
  },
  showList: 'Ver como lista',
  showBoard: 'Ver como tablero',
  dealCount_one: '{{count}} negocio',
  dealCount_other: '{{count}} negocios',
  noMatchTitle: 'Nada coincide con estos filtros',
  noMatchMessage: 'Cambia un filtro o quítalos para verlo todo.',
  clearFilters: 'Quitar filtros',
  emptyMessage: {
    project: 'Un proyecto reúne sus tareas, reuniones y correos en un solo lugar.',
    task: 'Anota lo que tienes que hacer o convierte los próximos pasos de una reunión en tareas.',
    deal: 'Sigue cada venta, del primer contacto al cierre.',
    company: 'Consulta juntos los negocios, contactos y reuniones de cada cliente.',
    contact: 'Añade a las personas con las que trabajas o impórtalas de un archivo.',
  },
};
