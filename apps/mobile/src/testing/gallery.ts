/** Stands in for expo-media-library's native classes. */
export const nativeGallery = {
  Query: class {},
  Album: class {},
  Asset: class {
    static create = jest.fn(async (uri) => ({ id: `asset:${uri}` }));
    constructor(public id: string) {}
  },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
};
