import type { ReactElement } from 'react';
import { files } from '@/device/files';
import { pdf } from '@/device/pdf';
import { exportFile, shareFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { Across } from '@/ui/layout';
import { palettes } from '@/ui/theme/palette';
import type { ShownUnit } from '../../kit/shownUnit';
import { planFigure } from '../plan/planFigure';
import { picturePath, type Survey } from './survey.records';
import { surveyCsv, surveyDocument } from './surveyReport';

export function ExportButtons({ unit, survey }: { unit: ShownUnit; survey: Survey }): ReactElement {
  const { id, name, plan, points } = survey;

  async function sharePdf(): Promise<void> {
    const jpeg = plan?.picture ? await files.read(picturePath(id, plan.picture)) : undefined;
    const style = { unit, colors: palettes.light, named: true };
    const figure = plan && { ...planFigure({ ...survey, plan }, style), jpeg };
    await shareFile(await pdf.make(surveyDocument(unit, survey, figure), `${name}.pdf`));
  }

  const shareCsv = (): Promise<void> => exportFile(`${name}.csv`, surveyCsv(unit, survey));
  const empty = points.length === 0;
  return (
    <Across>
      <Button grow icon="grid-outline" label="Export CSV" disabled={empty} onPress={shareCsv} />
      <Button
        grow
        kind="primary"
        icon="share-outline"
        label="Export PDF"
        disabled={empty}
        onPress={sharePdf}
      />
    </Across>
  );
}
