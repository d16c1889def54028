import type { ReactElement, ReactNode } from 'react';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';

interface Props {
  title: string;
  changed: boolean;
  /** Resolves to false when a field is wrong, which keeps the form open. */
  onSave: () => Promise<boolean>;
  /** Absent for what has not been saved yet. */
  onDelete?: () => Promise<void>;
  children: ReactNode;
}

/** A form that goes back once it is saved or its record is deleted. */
export function FormScreen({ title, changed, onSave, onDelete, children }: Props): ReactElement {
  const leave = useLeaveGuard(changed);
  return (
    <ToolScreen
      title={title}
      actions={
        onDelete && (
          <IconButton icon="trash-outline" label="Delete" onPress={() => onDelete().then(leave)} />
        )
      }
      footer={
        <Button kind="primary" label="Save" onPress={async () => (await onSave()) && leave()} />
      }
    >
      {children}
    </ToolScreen>
  );
}
