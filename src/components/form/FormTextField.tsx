import { TextField, type TextFieldProps } from '../ui/TextField';
import type { Form } from './useForm';

type FormTextFieldProps<Name extends string, Values> = TextFieldProps & {
  form: Form<Values>;
  name: Name;
};

export function FormTextField<Name extends string, Values extends Record<Name, string>>({
  form,
  name,
  ...props
}: FormTextFieldProps<Name, Values>) {
  return (
    <TextField
      value={form.values[name]}
      error={form.getError(name)}
      onChangeText={text => form.setValue(name, text as Values[Name])}
      {...props}
    />
  );
}
