import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { Across } from '@/ui/layout';
import { radius, space, TARGET, useColors } from '@/ui/theme';
import type { Bill, Product } from './billing.records';
import { addProduct } from './quantity';

const MOST_BUTTONS = 9;
const RECENT_BILLS = 200;

function timesSold(bills: readonly Bill[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { productId } of bills.slice(0, RECENT_BILLS).flatMap(({ lines }) => lines)) {
    counts.set(productId, (counts.get(productId) ?? 0) + 1);
  }
  return counts;
}

interface Props {
  catalogue: readonly Product[];
  bills: readonly Bill[];
}

/** The best sellers, a tap each. They are ranked once, so that none moves between customers. */
export function ProductButtons({ catalogue, bills }: Props): ReactElement {
  const { card } = useColors();
  const [sold] = useState(() => timesSold(bills));
  const ranked = [...catalogue].sort((a, b) => (sold.get(b.id) ?? 0) - (sold.get(a.id) ?? 0));
  const best = new Set(ranked.slice(0, MOST_BUTTONS));
  return (
    <Across style={styles.grid}>
      {catalogue
        .filter((product) => best.has(product))
        .map((product) => (
          <Tap
            key={product.id}
            aria-label={`Add ${product.name}`}
            repeats={!product.unit}
            onPress={() => addProduct(product)}
            style={[styles.button, { backgroundColor: card }]}
          >
            <Text variant="strong" tone="accent" center>
              {product.name}
            </Text>
          </Tap>
        ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
