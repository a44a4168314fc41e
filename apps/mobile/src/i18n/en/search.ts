export const search = {
  placeholder: 'Search everything',
  emptyTitle: 'Find anything',
  emptyMessage: 'Search titles, names, notes, e-mails and what was said in your meetings.',
  recent: 'Recent searches',
  clear: 'Clear',
  clearRecent: 'Clear recent searches',
  transcriptAt: 'Transcript at {{time}}',
  noResults: 'No results',
  noResultsHint: 'Check the spelling, or try fewer words.',
  offline: 'Needs connection to search transcripts and full e-mails.',
  failed: "We couldn't search transcripts and full e-mails.",
  truncated: 'Older transcripts and e-mails may match too. Add a word to narrow your search.',
};
