'use dom';

import { toByteArray } from 'base64-js';
import { useJobs } from '../../hiddenPage/dom/useJobs';
import type { Bytes } from '../../files/types';
import type { PageProps } from '../../hiddenPage/types';
import { pdfJobs } from './jobs';

interface Props extends PageProps {
  /** Part of one of the app's files, in base64. */
  read: (path: string, offset: number, length: number) => Promise<string>;
}

export default function PdfPage({ read, ...props }: Props): null {
  useJobs(
    pdfJobs(async (...range) => toByteArray(await read(...range)) as Bytes),
    props,
  );
  return null;
}
