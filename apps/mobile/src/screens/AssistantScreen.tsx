import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Composer } from '../components/assistant/Composer';
import { Conversation } from '../components/assistant/Conversation';
import { TabScreen } from '../components/TabScreen';
import { useComposer } from '../hooks/useAssistant';
import { useMailbox } from '../hooks/useMailbox';
import type { TabScreenProps } from '../navigation/types';

export function AssistantScreen({ navigation, route }: TabScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const appendText = useComposer((state) => state.appendText);
  const prefillText = route.params?.text;
  // Refreshes the mailbox once for all e-mail cards.
  useMailbox();

  // Any app can open the deep link, so its text is never sent without a tap.
  useEffect(() => {
    if (!prefillText) return;
    appendText(prefillText);
    navigation.setParams({ text: undefined });
  }, [prefillText, appendText, navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <TabScreen title={t('common.tabs.Assistant')}>
        <View style={{ flex: 1 }}>
          <Conversation />
        </View>
        <Composer />
      </TabScreen>
    </KeyboardAvoidingView>
  );
}
