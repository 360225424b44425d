import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BriefcaseIcon, KanbanIcon, TagIcon, UsersThreeIcon } from '../../../components/ui/icons';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import {
  classificationsQuery,
  type ClassificationTableName,
} from '../../../db/queries/classifications';
import type { PersonOverview } from '../../../db/queries/personOverview';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { ContactRows } from './ContactRows';
import { ValueRow } from './ValueRow';

const CLASSIFICATION_ICONS = {
  categories: TagIcon,
  homeGroups: UsersThreeIcon,
  departments: BriefcaseIcon,
};

/** The contact fields, classifications and finished enrollments. An empty field has no row. */
export function Details({ overview: { person, enrollments } }: { overview: PersonOverview }) {
  const { t } = useTranslation('person');
  return (
    <View>
      <SectionHeader title={t('details')} />
      <ContactRows person={person} />
      <ClassificationRow tableName="categories" ids={person.categoryIds} />
      <ClassificationRow tableName="homeGroups" ids={[person.homeGroupId]} />
      <ClassificationRow tableName="departments" ids={[person.departmentId]} />
      {enrollments.map(
        ({ enrollment: { id, status }, pipeline }) =>
          status !== 'active' && (
            <ValueRow
              key={id}
              icon={KanbanIcon}
              label={t(`enrollment.${status}`)}
              value={pipeline.name}
            />
          ),
      )}
    </View>
  );
}

function ClassificationRow(props: { tableName: ClassificationTableName; ids: (string | null)[] }) {
  const { t } = useTranslation('person');
  const { data: classifications } = useLocalQuery(classificationsQuery);
  const rows = classifications?.[props.tableName].filter(({ id }) => props.ids.includes(id)) ?? [];
  if (rows.length === 0) return null;
  return (
    <ValueRow
      icon={CLASSIFICATION_ICONS[props.tableName]}
      label={t(`classifications.${props.tableName}`)}
      value={rows.map(({ name }) => name).join(', ')}
    />
  );
}
