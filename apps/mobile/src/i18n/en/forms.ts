export const forms = {
  discardTitle: 'Discard changes?',
  discardMessage: "What you entered hasn't been saved.",
  keepEditing: 'Keep editing',
  choose: 'Choose',
  clearField: 'Clear {{label}}',
  date: 'Date',
  time: 'Time',
  searchOrCreate: 'Search, or type a new name',
  createNamed: 'Create “{{name}}”',
  removeNamed: 'Remove {{name}}',
  noOptions: 'Nothing here yet. Type a name to create one.',
};
