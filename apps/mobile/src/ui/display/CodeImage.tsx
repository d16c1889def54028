import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { CodeTypeName } from '@/core/codes/codeTypes';
import { drawCode, type CodeDrawing } from '@/core/codes/drawCode';
import { messageOf } from '@/core/errors';
import { Hint } from './states';
import { radius } from '../theme';

interface Props {
  text: string;
  type?: CodeTypeName;
  /** Spoken in place of the picture. */
  label: string;
  /** The height, and the width of a square code. */
  size?: number;
}

/** A QR code or barcode, always black on white. Text that the type cannot hold shows the reason. */
export function CodeImage({ text, type = 'QR', label, size = 220 }: Props): ReactElement {
  const [shown, setShown] = useState<{ drawing?: CodeDrawing; reason?: string }>({});

  useEffect(() => {
    let current = true;
    drawCode(text, type).then(
      (drawing) => current && setShown({ drawing }),
      (error: unknown) => current && setShown({ reason: messageOf(error) }),
    );
    return () => void (current = false);
  }, [text, type]);

  const { drawing, reason } = shown;
  return (
    <View style={[styles.room, { minHeight: size }]}>
      {reason ? <Hint tone="danger">{reason}</Hint> : null}
      {drawing && (
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.paper, { width: (size * drawing.width) / drawing.height, height: size }]}
        >
          <SvgXml xml={drawing.svg} width="100%" height="100%" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  paper: {
    maxWidth: '100%',
    backgroundColor: '#FFFFFF',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
