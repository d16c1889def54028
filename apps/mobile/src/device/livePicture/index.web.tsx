import { useImperativeHandle, useRef } from 'react';
import type { LivePictureView } from './types';

export const LivePicture: LivePictureView = ({ ref }) => {
  const canvas = useRef<HTMLCanvasElement>(null);

  useImperativeHandle(ref, () => ({
    async show({ bytes }) {
      const bitmap = await createImageBitmap(new Blob([bytes], { type: 'image/jpeg' }));
      const { current: shown } = canvas;
      if (shown && (shown.width !== bitmap.width || shown.height !== bitmap.height)) {
        Object.assign(shown, { width: bitmap.width, height: bitmap.height });
      }
      shown?.getContext('2d')?.drawImage(bitmap, 0, 0);
      bitmap.close();
    },
  }));

  return (
    <canvas
      ref={canvas}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
};
