import { fromByteArray } from 'react-native-quick-base64';
import { files } from '../files';
import { hiddenPage } from '../hiddenPage/hiddenPage';
import { assets } from './assets';
import type { PdfJobs } from './dom/jobs';
import PdfPage from './dom/PdfPage';

async function read(path: string, offset: number, length: number): Promise<string> {
  return fromByteArray(await files.read(path, offset, length));
}

export const runJob = hiddenPage<PdfJobs>((props) => <PdfPage {...props} read={read} />, assets);
