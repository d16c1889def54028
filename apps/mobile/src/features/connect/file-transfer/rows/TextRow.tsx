import type { ReactElement, ReactNode } from 'react';
import { linkIn } from '@/core/links';
import { IconButton } from '@/ui/controls/IconButton';
import type { MenuItem } from '@/ui/dialogs';
import { Row } from '@/ui/layout/Row';
import { copyText } from '@/ui/notices/copyText';
import { showTextMenu } from './fileMenu';

export const previewOf = (text: string): string => text.trim().slice(0, 120).replace(/\s+/g, ' ');

interface Props {
  text: string;
  subtitle: ReactNode;
  /** In place of Copy. */
  action?: ReactElement;
  more?: MenuItem;
}

export function TextRow({ text, subtitle, action, more }: Props): ReactElement {
  return (
    <Row
      icon={linkIn(text) ? 'link-outline' : 'chatbox-outline'}
      title={previewOf(text)}
      subtitle={subtitle}
      onPress={() => showTextMenu(text, more)}
      trailing={
        action ?? (
          <IconButton
            look="bare"
            icon="copy-outline"
            label="Copy text"
            onPress={() => copyText(text)}
          />
        )
      }
    />
  );
}
