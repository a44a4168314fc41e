export const reminders = {
  title: 'Reminders',
  enable: 'Remind me',
  enableHint: "Before meetings and at a task's due time",
  leadTime: 'Meeting reminder',
  leadTimeOption: '{{duration}} before',
  denied: "Notifications are off for Minuta. Allow them in your phone's settings.",
  meeting: 'Starts in {{duration}} · {{time}}',
  meetingWithBot: 'Starts in {{duration}}. Admit the Minuta bot when it asks to join.',
  botJoining: 'The Minuta bot is joining. Admit it so that it can record.',
  task: 'This task is due now.',
};
