import { blobSource } from '../files/web/blobSource';
import { documentHtml } from './html';
import type { Pdf } from './types';

let printFrame: HTMLIFrameElement | undefined;

export const pdf: Pdf = {
  async make(text, name) {
    const { drawDocument } = await import('./web/drawDocument');
    return blobSource(new Blob([Uint8Array.from(await drawDocument(text))]), name);
  },
  async print(text) {
    // Some browsers return from `print` while their dialog is open, so the frame stays until the next.
    printFrame?.remove();
    const frame = (printFrame = document.createElement('iframe'));
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.ariaHidden = 'true';
    frame.tabIndex = -1;
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = documentHtml(text);
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
