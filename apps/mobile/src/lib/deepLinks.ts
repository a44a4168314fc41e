export const URL_SCHEME = 'minuta';
export const URL_PREFIX = `${URL_SCHEME}://`;

export const TODAY_URL = `${URL_PREFIX}today`;
export const MEETINGS_URL = `${URL_PREFIX}meetings`;
export const RECORDER_URL = `${URL_PREFIX}recorder`;

export const SHORTCUT_IDS = ['record', 'assistant', 'task', 'today'] as const;
export type ShortcutId = (typeof SHORTCUT_IDS)[number];

export const SHORTCUT_URLS: Record<ShortcutId, string> = {
  record: RECORDER_URL,
  assistant: `${URL_PREFIX}assistant`,
  task: `${URL_PREFIX}forms/task`,
  today: TODAY_URL,
};

export function buildMeetingUrl(id: string): string {
  return `${MEETINGS_URL}/${id}`;
}

export function buildTaskUrl(id: string): string {
  return `${URL_PREFIX}records/task/${id}`;
}
