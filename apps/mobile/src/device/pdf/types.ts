import type { Figure } from '@/core/images/figure';
import type { LocalFile } from '../files/types';

export interface DocumentColumn {
  heading: string;
  /** Its share of the page's width, against the other columns'. 1 unless given. */
  width?: number;
  align?: 'left' | 'right';
}

/** Sheets, or a receipt printer's roll, which takes one page of any length. */
export type Paper = 'A4' | '80 mm' | '58 mm';

/** A bill or a report. All of it is plain text, in any script. */
export interface TextDocument {
  /** A4 unless given. */
  paper?: Paper;
  title: string;
  /** Under the title. An empty one leaves a space. */
  lines?: string[];
  /** Under the lines, as large as fits. */
  figure?: Figure;
  /** Runs over as many pages as it needs, with its header on each. */
  table?: { columns: DocumentColumn[]; rows: string[][] };
  totals?: { label: string; value: string; strong?: boolean }[];
  /** Small print at the end. */
  notes?: string[];
}

export interface Pdf {
  /** A temporary file. `name` ends in ".pdf". */
  make: (document: TextDocument, name: string) => Promise<LocalFile>;
  /** Opens the system's print dialog. Closing it without printing is no error. */
  print: (document: TextDocument) => Promise<void>;
}
