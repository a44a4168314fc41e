import { useTranslation } from 'react-i18next';

import { ACTION_ICONS } from './actionIcons';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { ACTION_TYPES } from '../../lib/drafts';
import { CardList } from '../CardList';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';

/** One request per action. A tap puts it in the input, and sends nothing. */
export function ExampleList() {
  const { t } = useTranslation();
  const { composerStore } = useAccount().assistant;
  const { showUndo } = useToast();

  function replaceText(example: string): void {
    const { text, setText } = composerStore.getState();
    setText(example);
    if (text) showUndo(t('assistant.textReplaced'), () => setText(text));
  }

  return (
    <CardList>
      {ACTION_TYPES.map((actionType) => {
        const example = t(`assistant.examples.${actionType}`);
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
