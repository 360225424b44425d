import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { CLASSIFICATION_ICONS } from '../../components/people/classificationOptions';
import { EmptyState } from '../../components/ui/EmptyState';
import { TagIcon } from '../../components/ui/icons';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { QueryErrorSheet } from '../../components/ui/QueryErrorSheet';
import { Sheet } from '../../components/ui/Sheet';
import { CLASSIFICATION_TABLE_NAMES, classificationsQuery } from '../../db/queries/classifications';
import { classifyPeople } from '../../db/repositories/people';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';

interface ClassifySheetProps {
  personIds: string[];
  onClassified: () => void;
  onClose: () => void;
}

/** Puts people in a category, a home group or a department that is not archived. */
export function ClassifySheet({ personIds, onClassified, onClose }: ClassifySheetProps) {
  const { t } = useTranslation(['people', 'classifications']);
  const workspace = useWorkspace();
  const classifications = useLocalQuery(classificationsQuery);
  const count = personIds.length;
  const sheetProps = { title: t('classify.title', { count }), onClose };
  if (!classifications.data) return <QueryErrorSheet {...sheetProps} query={classifications} />;

  const options = CLASSIFICATION_TABLE_NAMES.flatMap(tableName =>
    classifications.data[tableName]
      .filter(classification => !classification.archived)
      .map(({ id, name }) => ({
        tableName,
        value: id,
        label: name,
        description: t(`classifications:${tableName}.label`),
        icon: CLASSIFICATION_ICONS[tableName],
      })),
  );
  if (options.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon={TagIcon}
          title={t('classify.emptyTitle')}
          message={t('classify.emptyMessage')}
        />
      </Sheet>
    );
  }

  const applyClassification = (id: string) => {
    const option = options.find(({ value }) => value === id);
    if (!option) return;
    reportSave(classifyPeople(workspace, personIds, { tableName: option.tableName, id }), () => {
      showSnackbar(t('classify.saved', { count, name: option.label }));
      onClassified();
    });
  };
  return <OptionSheet {...sheetProps} options={options} onSelect={applyClassification} />;
}
