import { useState, type ReactElement } from 'react';
import { ConnectCard } from '@/features/connect/kit/ConnectCard';
import { usePreferenceValue } from '@/records/preferences';
import { lastTool, pinnedTools } from '@/runtime/settings';
import { canRun, useCapabilities } from '@/runtime/capabilities';
import { TOOL_GROUPS, type ToolDescriptor } from '@/runtime/descriptor';
import { openConnect, openSettings, openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/display/states';
import { SearchField } from '@/ui/fields/TextField';
import { BackupReminder } from './backup/BackupReminder';
import { toolById, tools } from './catalogue';
import { CONNECT_ENTRY, searchableViews, searchTools } from './search';
import { ToolGrid } from './ToolTile';

function Shortcuts(): ReactElement {
  const last = toolById(usePreferenceValue(lastTool));
  const pinned = usePreferenceValue(pinnedTools).flatMap((id) => toolById(id) ?? []);
  return (
    <>
      {last && (
        <Section>
          <Row
            icon={last.icon}
            title={last.title}
            value="Last used"
            onPress={() => openTool(last.id)}
          />
        </Section>
      )}
      <ToolGrid title="Pinned" tools={pinned} />
    </>
  );
}

/** In each group, the tools that this device cannot run come last. */
function Groups(): ReactElement[] {
  const has = useCapabilities();
  const lacks = (tool: ToolDescriptor): number => Number(canRun(tool, has) === false);
  return TOOL_GROUPS.map((group) => (
    <ToolGrid
      key={group}
      title={group}
      tools={tools.filter((tool) => tool.group === group).sort((a, b) => lacks(a) - lacks(b))}
    />
  ));
}

const VIEWS = tools.flatMap(searchableViews);
const ENTRIES = [CONNECT_ENTRY, ...tools, ...VIEWS];

function open(entry: (typeof ENTRIES)[number]): void {
  const view = VIEWS.find((each) => each === entry);
  if (view) openTool(view.tool.id, { view: view.id });
  else if (entry === CONNECT_ENTRY) openConnect();
  else openTool(entry.id);
}

export function Home(): ReactElement {
  const [query, setQuery] = useState('');
  const found = query.trim() ? searchTools(ENTRIES, query) : undefined;
  return (
    <Screen
      root
      wide
      title="Toolkit"
      actions={
        <IconButton icon="settings-outline" label="Settings" onPress={() => openSettings()} />
      }
    >
      <SearchField
        label={`Search ${tools.length} tools`}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => found?.[0] && open(found[0])}
      />
      {found ? (
        <>
          {found.includes(CONNECT_ENTRY) && <ConnectCard />}
          <ToolGrid tools={found.flatMap(({ id }) => toolById(id) ?? [])} />
          {VIEWS.filter((view) => found.includes(view)).map((view) => (
            <Section key={view.title}>
              <Row
                icon={view.tool.icon}
                title={view.title}
                subtitle={`In ${view.tool.title}`}
                onPress={() => open(view)}
              />
            </Section>
          ))}
        </>
      ) : (
        <>
          <ConnectCard />
          <BackupReminder />
          <Shortcuts />
          <Groups />
        </>
      )}
      {found?.length === 0 && (
        <EmptyState
          icon="search"
          title="No tool matches"
          message="Try what it measures or makes, such as “lux” or “PDF”."
        >
          <Button label="Show all tools" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </Screen>
  );
}
