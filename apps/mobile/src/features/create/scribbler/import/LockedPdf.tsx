import { useEffect, type ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { attempt } from '@/ui/notices';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import { needsPassword, pdfPasswords } from '../../kit/sketch/pdfFile';
import { FloatingBar } from '../FloatingBar';
import { unlock } from './password';

const asked = new WeakSet<OpenDrawing>();

/** Asks once for the password of a locked PDF, and then offers to ask again. */
export function LockedPdf({ drawing }: { drawing: OpenDrawing }): ReactElement | null {
  const { pdf } = useObserved(drawing.sketch.content).setup;
  const isHere = !useObserved(drawing.awaitedFiles).includes(pdf?.file ?? '');
  const locked = needsPassword(pdf, useObserved(pdfPasswords)) && isHere;
  const due = useActive() && locked;
  useEffect(() => {
    if (!due || asked.has(drawing)) return;
    asked.add(drawing);
    attempt(() => unlock(drawing));
  }, [drawing, due]);
  if (!locked) return null;
  return (
    <FloatingBar label="The PDF is locked">
      <Button small label="Enter password" onPress={() => unlock(drawing)} />
    </FloatingBar>
  );
}
