import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { getFormInputs, useFieldContext } from './form-context';

interface FormTextFieldProps extends TextFieldProps {
  /** The field that the return key moves to. Without it the key closes the keyboard. */
  nextField?: string;
}

/** A TextField bound to the enclosing `form.AppField`. */
export function FormTextField({ nextField, ...props }: FormTextFieldProps) {
  const field = useFieldContext<string>();
  const inputs = getFormInputs(field.form);
  const returnKeyProps: Partial<TextFieldProps> = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputs.get(nextField)?.focus(),
      }
    : { returnKeyType: props.multiline ? 'default' : 'done' };
  return (
    <TextField
      ref={(input) => void inputs.set(field.name, input)}
      value={field.state.value}
      error={field.state.meta.errors[0]}
      onChangeText={field.handleChange}
      {...returnKeyProps}
      {...props}
    />
  );
}
