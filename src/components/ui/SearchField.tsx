import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MagnifyingGlassIcon, XIcon } from './icons';
import { TextBox } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      {...props}
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon source={MagnifyingGlassIcon} size="sm" color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={XIcon}
            label={t('actions.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
