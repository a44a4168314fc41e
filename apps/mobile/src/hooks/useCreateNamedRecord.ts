import { useSession } from './useAccount';
import { useLocale } from './useLocale';
import type { LinkableType } from '../api/types';
import { getDefaultCurrency } from '../lib/currencies';
import { getNextHalfHour } from '../lib/dates';

/** Returns a function that creates a record from its name alone, and returns its id. */
export function useCreateNamedRecord(): (type: LinkableType, name: string) => string {
  const { createRecord } = useSession();
  const { region, clock } = useLocale();

  return (type, name) => {
    switch (type) {
      case 'project':
      case 'company':
        return createRecord(type, { name });
      case 'deal':
        return createRecord(type, { name, currency: getDefaultCurrency(region) });
      case 'contact':
        return createRecord(type, { fullName: name });
      case 'task':
        return createRecord(type, { title: name });
      case 'meeting':
        return createRecord(type, { title: name, startsAt: getNextHalfHour(clock.now) });
    }
  };
}
