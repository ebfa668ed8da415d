import { MAX_DISPLAY_NAME_LENGTH, normalizeDisplayName } from '@benchmark/contracts';
import type { ReactElement } from 'react';
import { TextField } from './text-field';

interface DisplayNameFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  onSubmit: () => void;
  errorMessage: string | null;
  placeholder?: string;
  autoFocus?: boolean;
}

export function DisplayNameField({ onSubmit, ...props }: DisplayNameFieldProps): ReactElement {
  const codePointCount = Array.from(normalizeDisplayName(props.value)).length;
  return (
    <TextField
      label="Display name (optional)"
      suffix={`${codePointCount}/${MAX_DISPLAY_NAME_LENGTH}`}
      autoCapitalize="none"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      {...props}
    />
  );
}
