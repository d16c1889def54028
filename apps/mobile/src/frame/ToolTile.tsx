import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { haptic } from '@/device/haptics';
import { pinnedTools } from '@/runtime/settings';
import { canRun, NOT_AVAILABLE, useCapabilities } from '@/runtime/capabilities';
import type { ToolDescriptor } from '@/runtime/descriptor';
import { openTool } from '@/runtime/navigation';
import { Icon } from '@/ui/display/Icon';
import { SectionTitle } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { GUTTER, radius, space, useColors } from '@/ui/theme';

const NARROWEST_TILE = 96;
const ROOMY_TILE = 140;

async function togglePin({ id, title }: ToolDescriptor): Promise<void> {
  const pinned = pinnedTools.get();
  const wasPinned = pinned.includes(id);
  haptic('choose');
  await pinnedTools.set(wasPinned ? pinned.filter((other) => other !== id) : [...pinned, id]);
  notify(`${title} ${wasPinned ? 'unpinned' : 'pinned'}`);
}

function ToolTile({ tool }: { tool: ToolDescriptor }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const missing = canRun(tool, useCapabilities()) === false;
  return (
    <Tap
      aria-label={missing ? `${tool.title}, ${NOT_AVAILABLE}` : tool.title}
      onPress={() => openTool(tool.id)}
      onLongPress={() => togglePin(tool)}
      style={[
        styles.tile,
        missing ? { borderColor: colors.hairline } : { backgroundColor: colors.card },
      ]}
    >
      <Icon name={tool.icon} size={26} tone={missing ? 'faint' : 'accent'} />
      <View style={styles.words}>
        <Text variant="label" tone={missing ? 'faint' : 'main'} center style={styles.title}>
          {tool.title}
        </Text>
        {missing && (
          <Text
            variant="fine"
            tone="faint"
            center
            style={{ width: '100%', maxWidth: NARROWEST_TILE * fontScale }}
          >
            {NOT_AVAILABLE}
          </Text>
        )}
      </View>
    </Tap>
  );
}

export function ToolGrid({
  title,
  tools,
}: {
  title?: string;
  tools: ToolDescriptor[];
}): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const room = (width - 2 * GUTTER) / Math.max(1, fontScale);
  const columns = Math.max(Math.floor(room / ROOMY_TILE), room >= 3 * NARROWEST_TILE ? 3 : 2);
  if (tools.length === 0) return null;
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View style={styles.grid}>
        {tools.map((tool) => (
          <View
            key={tool.id}
            style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
          >
            <ToolTile tool={tool} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: space.hair,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  words: { alignSelf: 'stretch', alignItems: 'center' },
  title: { alignSelf: 'stretch', fontSize: 13, lineHeight: 17 },
});
