import { requireNativeModule } from 'expo';

interface PhotosModule {
  /** Copies each file of an item. Empty for one that the app may not see, a burst, or an edit with no file. */
  copyResources: (
    assetId: string,
    folderUri: string,
  ) => Promise<{ uri: string; name: string; mimeType: string }[]>;
}

/** iOS only. */
export const photosModule = (): PhotosModule => requireNativeModule('ToolkitPhotos');
