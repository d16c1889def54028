import { extractText } from 'unpdf';

/** The text of each page of a PDF, with single spaces between its words. */
export async function pdfPages(bytes: Uint8Array): Promise<string[]> {
  const { text } = await extractText(Uint8Array.from(bytes));
  return text.map((page) => page.replace(/\s+/g, ' ').trim());
}

export const pdfText = async (bytes: Uint8Array) => (await pdfPages(bytes)).join(' ');
