import { useState } from 'react';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { DiscardDialog } from './DiscardDialog';
import { FormActions, type FormActionsProps } from './FormActions';

type FormSheetProps = Pick<SheetProps, 'title' | 'onClose' | 'children'> & FormActionsProps;

/** A short form in a sheet. Closing it with unsaved input asks first. */
export function FormSheet({ title, onClose, children, ...actions }: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={actions.form.hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      footer={<FormActions {...actions} />}
    >
      {children}
      {isConfirming && <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
