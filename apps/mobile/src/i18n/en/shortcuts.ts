export const shortcuts = {
  title: 'Shortcuts',
  voiceHint: 'Say a phrase to Siri, or find these in the Shortcuts app.',
  iconHint: "Touch and hold Minuta's icon on your home screen to use these.",
  names: {
    record: 'Record a meeting',
    assistant: 'Ask the assistant',
    task: 'Add a task',
    today: 'Show today',
  },
  // Siri requires the app's name in each phrase.
  phrases: {
    record: 'Record a meeting in Minuta',
    assistant: 'Ask Minuta',
    task: 'Add a task in Minuta',
    today: 'Show my day in Minuta',
  },
  assistantQuestion: 'What do you need?',
  taskQuestion: 'What is the task?',
};
