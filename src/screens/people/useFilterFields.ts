import { useTranslation } from 'react-i18next';
import { buildNamedOption } from '../../components/people/classificationOptions';
import type { Option } from '../../components/ui/option';
import { classificationsQuery } from '../../db/queries/classifications';
import type { PeopleFilters } from '../../db/queries/peopleSearch';
import { pipelinesQuery } from '../../db/queries/pipelines';
import type { Classification } from '../../db/tables';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembership } from '../../hooks/useWorkspace';

export interface FilterField {
  name: keyof PeopleFilters;
  label: string;
  options: Option<string | null>[];
}

/** Returns the filters that have something to offer. Steps are those of the filtered pipeline. */
export function useFilterFields({ pipelineId }: PeopleFilters): FilterField[] {
  const { t } = useTranslation(['people', 'classifications', 'common']);
  const { memberId } = useMembership();
  const { data: classifications } = useLocalQuery(classificationsQuery);
  const { data: pipelines } = useLocalQuery(pipelinesQuery);
  const { categories, homeGroups, departments } = classifications ?? {};
  const steps = pipelines?.find(({ id }) => id === pipelineId)?.steps;

  const fields: FilterField[] = [
    {
      name: 'assigneeId',
      label: t('filters.assignee'),
      options: [
        { value: memberId, label: t('filters.mine') },
        { value: null, label: t('common:members.unassigned') },
      ],
    },
    buildField('categoryId', t('classifications:categories.label'), categories),
    buildField('homeGroupId', t('classifications:homeGroups.label'), homeGroups),
    buildField('departmentId', t('classifications:departments.label'), departments),
    buildField('pipelineId', t('common:fields.pipeline'), pipelines),
    buildField('stepId', t('common:fields.step'), steps),
  ];
  return fields.filter(field => field.options.length > 0);
}

/** Archived rows can still have people, so they are options too, after the others. */
function buildField(name: FilterField['name'], label: string, rows: Classification[] = []) {
  const sortedRows = [...rows.filter(row => !row.archived), ...rows.filter(row => row.archived)];
  return { name, label, options: sortedRows.map(buildNamedOption) };
}
