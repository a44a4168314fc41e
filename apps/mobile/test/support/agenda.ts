import { randomUUID } from 'node:crypto';

import type { Locale } from '../../src/i18n/formatters';
import type { Agenda, AgendaMeeting } from '../../src/lib/agenda';
import { addMinutes, createClock } from '../../src/lib/dates';

/** Friday at 09:00 in São Paulo, which is three hours behind UTC. */
export const NOW = '2027-01-08T12:00:00.000Z';

export const LOCALE: Locale = {
  language: 'en',
  region: 'GB',
  clock: createClock(new Date(NOW), 'America/Sao_Paulo'),
};

export function buildAgenda(fields: Partial<Agenda> = {}): Agenda {
  return { meetings: [], openTasks: [], recording: null, isComplete: true, ...fields };
}

/** Builds a 30-minute meeting that starts offsetMin after NOW. */
export function buildAgendaMeeting(
  offsetMin: number,
  fields: Partial<AgendaMeeting> = {},
): AgendaMeeting {
  return {
    id: randomUUID(),
    title: 'Renewal review',
    startsAt: addMinutes(NOW, offsetMin),
    endsAt: addMinutes(NOW, offsetMin + 30),
    url: 'minuta://meetings',
    isBotRequested: false,
    ...fields,
  };
}
