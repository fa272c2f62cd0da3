import { ReactNode, useRef } from 'react';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';

interface PdfPasswordDialogProps {
  /** Receives no value when the user cancels. */
  onClose(password?: string): void;
}

export function PdfPasswordDialog({ onClose }: PdfPasswordDialogProps): ReactNode {
  // The field is uncontrolled, because a dialog's content renders one update late.
  const password = useRef('');
  const submitPassword = (): void => onClose(password.current);

  return (
    <Dialog
      title="Enter the PDF’s password"
      message="Daybinder uses it to show the pages and does not save it."
      onClose={onClose}
      actions={
        <>
          <Button label="Open PDF" onPress={submitPassword} />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <TextField
        label="Password"
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={text => {
          password.current = text;
        }}
        onSubmitEditing={submitPassword}
      />
    </Dialog>
  );
}
