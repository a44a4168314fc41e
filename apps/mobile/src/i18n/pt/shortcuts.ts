import type * as en from '../en';

export const shortcuts: typeof en.shortcuts = {
  title: 'Atalhos',
  voiceHint: 'Diga uma frase à Siri ou encontre estas ações no app Atalhos.',
  iconHint: 'Toque e segure o ícone do Minuta na tela inicial para usar os atalhos.',
  names: {
    record: 'Gravar reunião',
    assistant: 'Pedir ao assistente',
    task: 'Adicionar tarefa',
    today: 'Ver meu dia',
  },
  phrases: {
    record: 'Gravar uma reunião no Minuta',
    assistant: 'Pedir ao Minuta',
    task: 'Adicionar uma tarefa no Minuta',
    today: 'Mostrar meu dia no Minuta',
  },
  assistantQuestion: 'Do que você precisa?',
  taskQuestion: 'Qual é a tarefa?',
};
