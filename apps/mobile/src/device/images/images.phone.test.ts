import { File, Paths } from 'expo-file-system';
import { UserError } from '@/core/errors';
import { images } from './index';

const mockReleased = jest.fn();
const mockSaved = new File(Paths.cache, 'manipulated');

// A 50-megapixel photo, already turned upright as both native loaders do.
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate(uri) {
    let size = { width: 6144, height: 8192 };
    const context = {
      release: mockReleased,
      resize: (next) => ((size = next), context),
      async renderAsync() {
        if (uri.includes('torn')) throw new Error('Could not load the image');
        const saveAsync = async ({ format }) => (
          mockSaved.write(format),
          { ...size, uri: mockSaved.uri }
        );
        return { ...size, release: mockReleased, saveAsync };
      },
    };
    return context;
  },
}));

jest.mock('react-native-nitro-image', () => {
  const image = (content) => ({
    content,
    dispose() {},
    renderIntoAsync: async (top) => image(`${top.content} on ${content}`),
    toEncodedImageDataAsync: async (format, percent) => ({
      buffer: new TextEncoder().encode(`${format} ${percent}: ${content}`).buffer,
    }),
  });
  return {
    Images: {
      createBlankImage: (_width, _height, _alpha, { r, g, b }) => image([r, g, b].join()),
      loadFromFileAsync: async () => image(mockSaved.textSync()),
    },
  };
});

const ORDER = { side: 2400, quality: 0.5 };
const photo = (name, mimeType) => ({
  name,
  mimeType,
  size: 0,
  read: async () => new Uint8Array(),
  uri: () => `file:///picked/${name}`,
});

test.each([
  ['a.heic', 'image/heic', 'jpeg'],
  ['a.png', 'image/png', 'jpg 50: png on 1,1,1'],
])(
  '%s becomes a smaller JPEG, on white if it may be clear, leaving nothing behind',
  async (name, type, content) => {
    mockReleased.mockClear();
    const { bytes, ...size } = await images.uprightJpeg(photo(name, type), ORDER);
    expect(size).toEqual({ width: 1800, height: 2400 });
    expect(new TextDecoder().decode(bytes)).toBe(content);
    expect(mockSaved.exists).toBe(false);
    expect(mockReleased).toHaveBeenCalledTimes(3);
  },
);

test('an unreadable image is named in a message for the user', async () => {
  const error = await images.uprightJpeg(photo('torn.jpg', 'image/jpeg'), ORDER).catch((e) => e);
  expect(error).toBeInstanceOf(UserError);
  expect(error.message).toContain('torn.jpg');
});
