import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Name a field as the API does, so that the server's error for it shows beside it. */
  name: FieldPath<Values>;
  label: string;
  help?: string;
}
