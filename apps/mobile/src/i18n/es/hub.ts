import type * as en from '../en';

export const hub: typeof en.hub = {
  details: 'Detalles',
  lastMet: 'última reunión: {{date}}',
  openDeals: 'Negocios abiertos',
  openTasks: 'Tareas abiertas',
  nextMeeting: 'Próxima reunión',
  noMeeting: 'Ninguna',
  recentActivity: 'Actividad reciente',
};
