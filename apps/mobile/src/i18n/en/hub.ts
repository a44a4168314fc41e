export const hub = {
  details: 'Details',
  lastMet: 'last met {{date}}',
  openDeals: 'Open deals',
  openTasks: 'Open tasks',
  nextMeeting: 'Next meeting',
  noMeeting: 'None',
  recentActivity: 'Recent activity',
};
