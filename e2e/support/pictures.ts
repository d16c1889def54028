import type { Page } from '@playwright/test';
import { button, pickWith } from './actions';

export const pictureFile = (buffer: Buffer, name = 'picture.png') => ({
  name,
  mimeType: 'image/png',
  buffer,
});
export const pickImage = (page: Page, buffer: Buffer) =>
  pickWith(page, () => button(page, 'Pick image').click(), pictureFile(buffer));
