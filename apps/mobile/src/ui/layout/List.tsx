import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { counted } from '@/core/numbers/format';
import { Hairline } from '.';
import { Hint, Loading } from '../display/states';
import { radius, space, useColors } from '../theme';

interface Props<T> {
  records: readonly T[];
  /** As `useRecords` gives them, so that its result can be spread here. */
  status?: 'loading' | 'ready' | 'failed';
  damaged?: number;
  /** Rows are recycled: keep no state inside them. */
  row: (record: T) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Scrolls to a row when it is added. */
  followsAdditions?: boolean;
  /** The id of a row that must stay in view when the list shrinks, as under a new footer. */
  keepInView?: string;
}

/** An inset group of rows that stays smooth at any length. Its screen sets `scroll={false}`. */
export function List<T extends { id: string }>({
  records,
  status = 'ready',
  damaged = 0,
  row,
  header,
  empty,
  followsAdditions,
  keepInView,
}: Props<T>): ReactElement {
  const { card } = useColors();
  const last = records.length - 1;
  const list = useRef<FlashListRef<T>>(null);
  const shown = useRef(records);

  useEffect(() => {
    const before = shown.current;
    shown.current = records;
    if (!followsAdditions || records.length !== before.length + 1) return;
    const index = records.findIndex(({ id }, at) => id !== before[at]?.id);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [records, followsAdditions]);

  function showKeptRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const index = records.findIndex(({ id }) => id === keepInView);
    const view = list.current;
    const place = index < 0 ? undefined : view?.getLayout(index);
    if (!view || !place) return;
    const offset = view.getFirstItemOffset() + place.y + place.height - layout.height;
    if (offset > view.getAbsoluteLastScrollOffset()) view.scrollToOffset({ offset });
  }

  return (
    <FlashList
      ref={list}
      onLayout={showKeptRow}
      data={records}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets the empty message take the spare height, and so sit in the middle.
      contentContainerStyle={records.length === 0 ? styles.fill : undefined}
      ListHeaderComponent={
        <View style={[styles.header, (Boolean(header) || damaged > 0) && styles.spaced]}>
          {header}
          {damaged > 0 && (
            <Hint tone="caution">
              {counted(damaged, 'saved item')} could not be read. Nothing was deleted.
            </Hint>
          )}
        </View>
      }
      ListEmptyComponent={
        {
          ready: empty,
          loading: <Loading />,
          failed: <Hint tone="danger">Storage could not be read. Open this tool again.</Hint>,
        }[status]
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor: card },
            index === 0 && styles.first,
            index === last && styles.last,
          ]}
        >
          {index > 0 && <Hairline />}
          {row(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: { gap: space.md },
  spaced: { paddingBottom: space.md },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
