export const widgets = {
  title: 'Widget',
  preview: 'Widget preview',
  addHint: 'To add it, touch and hold your home screen, open the widgets and choose Minuta.',
  name: 'Today',
  description: 'Your next meeting and the tasks that are due.',
  placeholder: 'Open Minuta to see your day',
  nextMeeting: 'Next meeting',
  noMeetings: 'No meetings',
  noTasksDue: 'No tasks due',
  tasksDue_one: '{{count}} task due',
  tasksDue_other: '{{count}} tasks due',
};
