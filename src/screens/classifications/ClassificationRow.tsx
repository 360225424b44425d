import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { Icon } from '../../components/ui/Icon';
import { PencilSimpleIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { TextButton } from '../../components/ui/TextButton';
import type { ClassificationTableName } from '../../db/queries/classifications';
import { updateClassification } from '../../db/repositories/classifications';
import type { Classification } from '../../db/tables';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';

interface ClassificationRowProps {
  tableName: ClassificationTableName;
  classification: Classification;
  onRename: () => void;
}

export function ClassificationRow({ tableName, classification, onRename }: ClassificationRowProps) {
  const { t } = useTranslation(['classifications', 'common']);
  const workspace = useWorkspace();
  const { id, name, archived } = classification;
  const restoreRow = () =>
    reportSave(updateClassification(workspace, tableName, id, { archived: false }));
  const archiveRow = () =>
    reportSave(updateClassification(workspace, tableName, id, { archived: true }), () =>
      showSnackbar(t('archivedMessage', { name }), {
        label: t('common:actions.undo'),
        onPress: restoreRow,
      }),
    );
  const actionLabel = t(archived ? 'common:actions.restore' : 'common:actions.archive');

  return (
    <Row
      title={name}
      aria-label={`${t('rename')} ${name}`}
      color={archived ? 'textSecondary' : 'text'}
      leading={<Icon source={PencilSimpleIcon} size="sm" color="textSecondary" />}
      onPress={onRename}
      trailingControl={
        <TextButton
          label={actionLabel}
          aria-label={`${actionLabel} ${name}`}
          color={archived ? 'accent' : 'textSecondary'}
          onPress={archived ? restoreRow : archiveRow}
        />
      }
    />
  );
}
