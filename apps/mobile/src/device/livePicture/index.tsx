import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Images, NativeNitroImage, type Image } from 'react-native-nitro-image';
import type { LivePictureView } from './types';

/** A second's worth. Android crashes on drawing a freed bitmap, and its view can lag that far behind. */
const PICTURES_KEPT = 30;

export const LivePicture: LivePictureView = ({ ref }) => {
  const [image, setImage] = useState<Image>();
  const held = useRef<Image[]>([]);

  useImperativeHandle(ref, () => ({
    async show({ bytes, width, height }) {
      const next = await Images.loadFromEncodedImageDataAsync({
        buffer: new Uint8Array(bytes).buffer,
        width,
        height,
        imageFormat: 'jpg',
      });
      held.current.push(next);
      setImage(next);
    },
  }));

  // Bitmaps live outside the JavaScript heap, where the collector would let them pile up.
  useEffect(() => {
    const shown = image ? held.current.indexOf(image) : 0;
    for (const old of held.current.splice(0, shown - PICTURES_KEPT)) old.dispose();
  }, [image]);

  return image ? (
    <NativeNitroImage image={image} resizeMode="contain" style={StyleSheet.absoluteFill} />
  ) : null;
};
