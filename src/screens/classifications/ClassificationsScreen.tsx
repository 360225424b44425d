import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '../../components/layout/Heading';
import { ListContent } from '../../components/layout/ListContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { CLASSIFICATION_ICONS } from '../../components/people/classificationOptions';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PlusIcon } from '../../components/ui/icons';
import { SectionHeader } from '../../components/ui/SectionHeader';
import {
  CLASSIFICATION_TABLE_NAMES,
  classificationsQuery,
  type ClassificationTableName,
} from '../../db/queries/classifications';
import type { Classification } from '../../db/tables';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { ManagerOnly } from '../../navigation/ManagerOnly';
import { RedirectToToday } from '../../navigation/RedirectToToday';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { ClassificationRow } from './ClassificationRow';
import { ClassificationSheet } from './ClassificationSheet';

/** The editor of the categories, the home groups or the departments, as the route names. */
export function ClassificationsScreen() {
  const parameter = useRouteParameter('table');
  const tableName = CLASSIFICATION_TABLE_NAMES.find(name => name === parameter);
  if (!tableName) return <RedirectToToday />;
  return (
    <ManagerOnly>
      <ClassificationEditor tableName={tableName} />
    </ManagerOnly>
  );
}

function ClassificationEditor({ tableName }: { tableName: ClassificationTableName }) {
  const { t } = useTranslation('classifications');
  const { data, isError, refetch } = useLocalQuery(classificationsQuery);
  const [sheet, setSheet] = useState<{ classification?: Classification } | null>(null);
  const rows = data?.[tableName] ?? [];
  const archivedRows = rows.filter(row => row.archived);
  const items = data && [...rows.filter(row => !row.archived), ...archivedRows];
  const addButton = (
    <Button label={t(`${tableName}.add`)} icon={PlusIcon} onPress={() => setSheet({})} />
  );

  return (
    <Screen header={<StackHeader />}>
      <ListContent
        result={{ items, isError, refetch }}
        header={
          <>
            <Heading title={t(`${tableName}.title`)} />
            {rows.length > 0 && addButton}
          </>
        }
        emptyState={
          <EmptyState
            icon={CLASSIFICATION_ICONS[tableName]}
            title={t(`${tableName}.emptyTitle`)}
            message={t(`${tableName}.emptyMessage`)}
          >
            {addButton}
          </EmptyState>
        }
        renderItem={classification => (
          <>
            {classification === archivedRows[0] && <SectionHeader title={t('archived')} />}
            <ClassificationRow
              tableName={tableName}
              classification={classification}
              onRename={() => setSheet({ classification })}
            />
          </>
        )}
      />
      {sheet && (
        <ClassificationSheet
          tableName={tableName}
          classification={sheet.classification}
          otherRows={rows.filter(row => row.id !== sheet.classification?.id)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
