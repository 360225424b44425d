import { useTranslation } from 'react-i18next';
import type { Form } from '../../components/form/useForm';
import { buildNamedOption } from '../../components/people/classificationOptions';
import { Chip } from '../../components/ui/Chip';
import { Field } from '../../components/ui/Field';
import { Flex } from '../../components/ui/Flex';
import { SelectField } from '../../components/ui/SelectField';
import type { ClassificationsByTable } from '../../db/queries/classifications';
import type { Classification } from '../../db/tables';
import type { EditValues } from './editForm';

interface ClassificationFieldsProps {
  form: Form<EditValues>;
  classifications: ClassificationsByTable;
}

const SINGLE_CHOICE_FIELDS = [
  { name: 'homeGroupId', tableName: 'homeGroups' },
  { name: 'departmentId', tableName: 'departments' },
] as const;

/** An archived classification appears only if the person has it. A field needs an option to show. */
export function ClassificationFields({ form, classifications }: ClassificationFieldsProps) {
  const { t } = useTranslation('classifications');
  const selectedIds = [form.initialValues, form.values].flatMap(values => [
    ...values.categoryIds,
    values.homeGroupId,
    values.departmentId,
  ]);
  const listOptions = (rows: Classification[]) =>
    rows.filter(row => !row.archived || selectedIds.includes(row.id)).map(buildNamedOption);

  const { categoryIds } = form.values;
  const categoryOptions = listOptions(classifications.categories);
  const toggleCategory = (categoryId: string) => {
    const otherIds = categoryIds.filter(id => id !== categoryId);
    const isSelected = categoryIds.includes(categoryId);
    form.setValue('categoryIds', isSelected ? otherIds : [...otherIds, categoryId]);
  };

  return (
    <>
      {categoryOptions.length > 0 && (
        <Field label={t('categories.title')}>
          <Flex row wrap gap="sm" role="group" aria-label={t('categories.title')}>
            {categoryOptions.map(({ value, label }) => (
              <Chip
                key={value}
                role="checkbox"
                label={label}
                selected={categoryIds.includes(value)}
                onPress={() => toggleCategory(value)}
              />
            ))}
          </Flex>
        </Field>
      )}
      {SINGLE_CHOICE_FIELDS.map(({ name, tableName }) => {
        const options = listOptions(classifications[tableName]);
        if (options.length === 0) return null;
        return (
          <SelectField
            key={name}
            label={t(`${tableName}.label`)}
            options={[{ value: null, label: t('none') }, ...options]}
            value={form.values[name]}
            onChange={id => form.setValue(name, id)}
          />
        );
      })}
    </>
  );
}
