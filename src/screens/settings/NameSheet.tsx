import { object } from 'yup';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { useForm } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';

interface NameSheetProps {
  title: string;
  label: string;
  initialName: string;
  limit: { max: number };
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NameSheet({ title, label, initialName, limit, onSave, onClose }: NameSheetProps) {
  const form = useForm({
    schema: object({ name: buildRequiredTextSchema(limit) }),
    initialValues: { name: initialName },
    onSubmit: ({ name }) => onSave(name.trim()),
    onSaved: onClose,
  });
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label={label}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
