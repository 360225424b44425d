import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Flex } from '../../components/ui/Flex';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import type { Region } from '../../domain/phoneNumbers';
import { getCountryName, listCountryOptions } from '../../i18n/countries';
import { spacing } from '../../theme/tokens';

interface RegionSelectorProps {
  region: Region | null;
  onChange: (region: Region | null) => void;
}

/** The device's region follows its language, so it is not always that of its national numbers. */
export function RegionSelector({ region, onChange }: RegionSelectorProps) {
  const { t } = useTranslation(['contacts', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('common:fields.country');
  const label = region ? getCountryName(region) : t('common:actions.choose');
  return (
    <Flex row justify="space-between">
      <Text variant="metadata" color="textSecondary">
        {t('regionLabel')}
      </Text>
      <TextButton
        label={label}
        aria-label={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={listCountryOptions()}
          value={region}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Flex>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '65%', marginRight: -spacing.md } });
