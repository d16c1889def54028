import { Stack, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { report } from '@/device/report';
import { lastTool } from '@/runtime/settings';
import { canRun, NOT_AVAILABLE, readsElsewhereAtom, useCapabilities } from '@/runtime/capabilities';
import { ToolContext, type ToolDescriptor } from '@/runtime/descriptor';
import { openTool } from '@/runtime/navigation';
import { PermissionGate } from '@/widgets/PermissionGate';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { toolById } from './catalogue';
import { FaultBoundary } from './FaultBoundary';
import { LazyScreen } from './LazyScreen';
import { NotFound } from './NotFound';

function MainScreen({ tool, item }: { tool: ToolDescriptor; item?: string }): ReactElement {
  const readsElsewhere = useAtomValue(readsElsewhereAtom)[tool.id];
  const has = useCapabilities();
  const runs = readsElsewhere || canRun(tool, has);
  const kinds = (!readsElsewhere && tool.permissions) || [];
  const offers = Object.entries(tool.views ?? {}).flatMap(([view, { offer }]) =>
    offer ? <Button key={view} label={offer} onPress={() => openTool(tool.id, { view })} /> : [],
  );

  if (runs === undefined) return <ToolScreen />;
  if (!runs) {
    return (
      <ToolScreen>
        <EmptyState
          icon={tool.icon}
          title={NOT_AVAILABLE}
          message="It lacks the hardware that this tool needs."
        >
          {offers}
        </EmptyState>
      </ToolScreen>
    );
  }
  return (
    <PermissionGate
      key={kinds.join()}
      kinds={kinds}
      offers={offers}
      around={(message) => <ToolScreen>{message}</ToolScreen>}
    >
      <LazyScreen title={tool.title} load={tool.screen} item={item} />
    </PermissionGate>
  );
}

/** In front of every tool: hardware, then permission, then a boundary for its faults. */
export function ToolGate(): ReactElement {
  const { id, view, item } = useLocalSearchParams<{ id: string; view?: string; item?: string }>();
  const tool = toolById(id);
  const viewScreen = view ? tool?.views?.[view]?.screen : undefined;

  useEffect(() => {
    if (tool) lastTool.set(tool.id).catch(report);
  }, [tool]);

  if (!tool || (view && !viewScreen)) return <NotFound />;
  return (
    <ToolContext value={tool}>
      <Stack.Screen options={{ gestureEnabled: !tool.ownsEdges }} />
      <FaultBoundary key={`${id}/${view ?? ''}`} title={tool.title}>
        {viewScreen ? (
          <LazyScreen title={tool.title} load={viewScreen} item={item} />
        ) : (
          <MainScreen tool={tool} item={item} />
        )}
      </FaultBoundary>
    </ToolContext>
  );
}
