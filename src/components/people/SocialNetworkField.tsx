import { useTranslation } from 'react-i18next';
import { findSocialNetwork, SOCIAL_NETWORK_OPTIONS } from '../../domain/socialNetworks';
import type { ChoiceProps } from '../ui/option';
import { SelectField } from '../ui/SelectField';

type SocialNetworkFieldProps = Pick<ChoiceProps<string | null>, 'value' | 'onChange'>;

/** An imported `value` can name a network that the app does not know. It is shown as written. */
export function SocialNetworkField({ value, onChange }: SocialNetworkFieldProps) {
  const { t } = useTranslation('people');
  const knownNetwork = findSocialNetwork(value);
  return (
    <SelectField
      label={t('form.socialNetwork')}
      options={[
        { value: null, label: t('form.noSocialNetwork') },
        ...SOCIAL_NETWORK_OPTIONS,
        ...(value && !knownNetwork ? [{ value, label: value }] : []),
      ]}
      value={knownNetwork?.value ?? value}
      onChange={onChange}
    />
  );
}
