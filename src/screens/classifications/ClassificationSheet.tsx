import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { useForm } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';
import type { ClassificationTableName } from '../../db/queries/classifications';
import { addClassification, updateClassification } from '../../db/repositories/classifications';
import type { Classification } from '../../db/tables';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { normalizeSearchText } from '../../domain/searchText';
import { sanitizeText } from '../../domain/text';
import { useWorkspace } from '../../hooks/useWorkspace';

interface ClassificationSheetProps {
  tableName: ClassificationTableName;
  /** The row to rename. Without it, the sheet adds one. */
  classification?: Classification;
  /** The rows whose names are taken, whatever their case and accents. */
  otherRows: Classification[];
  onClose: () => void;
}

const NAME_LIMITS = {
  categories: fieldLimits.CategoryRow.name,
  homeGroups: fieldLimits.HomeGroupRow.name,
  departments: fieldLimits.DepartmentRow.name,
};

export function ClassificationSheet(props: ClassificationSheetProps) {
  const { tableName, classification, otherRows, onClose } = props;
  const { t } = useTranslation('classifications');
  const workspace = useWorkspace();
  const nameSchema = buildRequiredTextSchema(NAME_LIMITS[tableName]).test((name = '', context) => {
    const normalizedName = normalizeSearchText(name);
    const duplicate = otherRows.find(row => normalizeSearchText(row.name) === normalizedName);
    if (!duplicate) return true;
    const key = duplicate.archived ? 'duplicateArchived' : 'duplicate';
    return context.createError({ message: () => t(key, { name: duplicate.name }) });
  });
  const form = useForm({
    schema: object({ name: nameSchema }),
    initialValues: { name: classification?.name ?? '' },
    onSubmit: ({ name }) =>
      classification
        ? updateClassification(workspace, tableName, classification.id, {
            name: sanitizeText(name),
          })
        : addClassification(workspace, tableName, sanitizeText(name)),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={classification ? t('rename') : t(`${tableName}.add`)}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('name')}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
