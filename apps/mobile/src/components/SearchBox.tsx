import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type Props = InputBoxProps & {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
};

export function SearchBox(props: Props) {
  const { t } = useTranslation();

  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
