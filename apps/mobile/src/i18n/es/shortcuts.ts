import type * as en from '../en';

export const shortcuts: typeof en.shortcuts = {
  title: 'Atajos',
  voiceHint: 'Dile una frase a Siri o busca estas acciones en la app Atajos.',
  iconHint: 'Mantén pulsado el icono de Minuta en la pantalla de inicio para usarlos.',
  names: {
    record: 'Grabar reunión',
    assistant: 'Pedir al asistente',
    task: 'Añadir tarea',
    today: 'Ver mi día',
  },
  phrases: {
    record: 'Graba una reunión en Minuta',
    assistant: 'Pregunta a Minuta',
    task: 'Añade una tarea en Minuta',
    today: 'Muestra mi día en Minuta',
  },
  assistantQuestion: '¿Qué necesitas?',
  taskQuestion: '¿Cuál es la tarea?',
};
