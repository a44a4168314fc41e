export const tasks = {
  markDone: 'Done',
  reopen: 'Reopen',
  completed: 'Task completed',
  highPriority: 'High priority',
  overdueSince: 'Overdue since {{when}}',
  overdueSinceYesterday: 'Overdue since yesterday',
  complete: 'Mark as done',
  sourceMeeting: 'From a meeting',
};
