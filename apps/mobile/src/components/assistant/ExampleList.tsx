import { useTranslation } from 'react-i18next';

import { ACTION_ICONS } from './actionIcons';
import { useAccount } from '../../hooks/useAccount';
import { useRecords } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { isDealOpen } from '../../lib/deals';
import { ACTION_TYPES } from '../../lib/drafts';
import { CardList } from '../CardList';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';

/** One request per action. A tap puts it in the input, and sends nothing. */
export function ExampleList() {
  const { t } = useTranslation();
  const { composerStore } = useAccount().assistant;
  const { showUndo } = useToast();
  // With the user's own names, an example gives a card that can be confirmed as it is.
  const names = {
    contact: useRecords('contact').find((contact) => contact.email)?.fullName ?? 'Ana',
    deal: useRecords('deal').find(isDealOpen)?.name ?? 'Acme',
  };

  function replaceText(example: string): void {
    const { text, setText } = composerStore.getState();
    setText(example);
    if (text) showUndo(t('assistant.textReplaced'), () => setText(text));
  }

  return (
    <CardList>
      {ACTION_TYPES.map((actionType) => {
        const example = t(`assistant.examples.${actionType}`, names);
        return (
          <ListItem
            key={actionType}
            title={example}
            leading={<Icon name={ACTION_ICONS[actionType]} />}
            onPress={() => replaceText(example)}
          />
        );
      })}
    </CardList>
  );
}
