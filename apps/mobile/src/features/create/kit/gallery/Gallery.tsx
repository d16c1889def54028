import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { counted } from '@/core/numbers/format';
import { useRecords } from '@/records/useRecords';
import { backToTool } from '@/runtime/navigation';
import { ToolScreen, useTool } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { EmptyState, Hint, Loading } from '@/ui/display/states';
import { SchemeContext } from '@/ui/theme';
import { drawings, type DrawingKind } from '../sketch/drawings.records';
import { KINDS, newPaper } from '../sketch/kinds';
import { openDrawing, startDrawing } from '../sketch/library';
import { Tile } from './Tile';

const TILE_WIDTH = 200;

/** `children` are a tool's other ways to start. */
export function Gallery({
  kind,
  children,
}: {
  kind: DrawingKind;
  children?: ReactNode;
}): ReactElement {
  const tool = useTool();
  const { records, status, damaged } = useRecords(drawings);
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / TILE_WIDTH));
  const shown = records.filter((drawing) => drawing.kind === kind && !drawing.deleted);
  const scheme = use(SchemeContext);
  const { noun } = KINDS[kind];
  const back = (): void => backToTool(tool.id);
  const create = (
    <Button
      kind="primary"
      icon="add"
      label={`Create ${noun}`}
      onPress={() => startDrawing(kind, newPaper(kind, scheme)).then(back)}
    />
  );

  return (
    <ToolScreen
      title="Gallery"
      scroll={false}
      wide
      footer={
        <>
          {children}
          {create}
        </>
      }
    >
      {status === 'loading' && <Loading />}
      {status === 'failed' && (
        <Hint tone="danger">Storage could not be read. Open this tool again.</Hint>
      )}
      {damaged > 0 && (
        <Hint tone="caution">
          {counted(damaged, 'saved item')} could not be read. Nothing was deleted.
        </Hint>
      )}
      {status === 'ready' && shown.length === 0 ? (
        <EmptyState
          icon={tool.icon}
          title={`No ${noun}s yet`}
          message="Each is saved here as you draw."
        />
      ) : (
        <View style={styles.grid}>
          <FlashList
            data={shown}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <Tile drawing={item} onOpen={() => openDrawing(item).then(back)} />
            )}
          />
        </View>
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, margin: -6 } });
