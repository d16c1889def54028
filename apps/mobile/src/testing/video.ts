/** Stands in for expo-video's native module, with a video that has no frames. */
export const nativeVideo = {
  VideoPlayer: class {
    status = 'readyToPlay';
    constructor(public source) {}
    addListener = () => ({ remove: () => undefined });
    async replaceAsync(source) {
      this.source = source;
    }
    generateThumbnailsAsync = async () => [];
    release() {}
  },
};
