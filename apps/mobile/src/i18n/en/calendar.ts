export const calendar = {
  title: 'Calendar',
  showEvents: 'Show calendar events',
  readOnly: 'Minuta never changes your calendars.',
  connect: 'Show my calendar',
  denied: "Minuta can't read your calendars. Allow access in your phone's settings.",
  failed: "We couldn't read your calendars.",
  untitled: 'Untitled event',
  link: 'Link to a project or deal',
  linked: 'Saved as a meeting and linked.',
};
