import { formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import { lastPart } from '@/device/files/names';
import { pdf } from '@/device/pdf';
import { expectSame, type Defer } from '../runChecks';

export async function checkPdf(defer: Defer): Promise<string> {
  const file = await pdf.make({ title: 'Phone check', lines: ['One page'] }, 'check.pdf');
  defer(() => files.remove(`tmp/${lastPart(file.uri())}`));
  expectSame('Its start', new TextDecoder().decode(await file.read(0, 5)), '%PDF-');
  return `Made a page of ${formatBytes(file.size)}`;
}
