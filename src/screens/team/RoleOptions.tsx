import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckMark } from '../../components/ui/CheckMark';
import { Row } from '../../components/ui/Row';
import type { Role } from '../../domain/membership';

const ROLES: Role[] = ['volunteer', 'staff', 'leader'];

export function RoleOptions({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation(['team', 'common']);
  return (
    <View role="radiogroup" aria-label={t('role.label')}>
      {ROLES.map(role => (
        <Row
          key={role}
          role="radio"
          aria-checked={role === value}
          leading={<CheckMark checked={role === value} />}
          title={t(`common:roles.${role}`)}
          subtitle={t(`role.descriptions.${role}`)}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
