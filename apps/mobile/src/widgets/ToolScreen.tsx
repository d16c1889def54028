import { use, useState, type ReactElement } from 'react';
import { pinnedTools } from '@/runtime/settings';
import { Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/layout/Row';
import { Screen, type ScreenProps } from '@/ui/layout/Screen';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Text } from '@/ui/display/Text';
import { ToolContext, type ToolDescriptor } from '@/runtime/descriptor';
import { usePreference } from '@/runtime/usePreference';
import { space } from '@/ui/theme';

export function useTool(): ToolDescriptor {
  const tool = use(ToolContext);
  if (!tool) throw new Error('This screen is not inside a tool.');
  return tool;
}

export function ToolHelp({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const { id, title, help } = useTool();
  const [pinned, setPinned] = usePreference(pinnedTools);
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      {help.map((paragraph) => (
        <Text key={paragraph} tone="soft" style={{ paddingHorizontal: space.xs }}>
          {paragraph}
        </Text>
      ))}
      <Section>
        <SwitchRow
          title="Pin to Home"
          icon="mc:pin-outline"
          value={pinned.includes(id)}
          onChange={(on) =>
            setPinned(on ? [...pinned, id] : pinned.filter((other) => other !== id))
          }
        />
      </Section>
    </Sheet>
  );
}

/** A tool's screen. With no title of its own it takes the tool's, which opens the help. */
export function ToolScreen({ title, ...rest }: Partial<ScreenProps>): ReactElement {
  const tool = useTool();
  const [helping, setHelping] = useState(false);
  return (
    <>
      <Screen
        title={title ?? tool.title}
        onPressTitle={title ? undefined : () => setHelping(true)}
        {...rest}
      />
      <ToolHelp open={helping} onClose={() => setHelping(false)} />
    </>
  );
}
