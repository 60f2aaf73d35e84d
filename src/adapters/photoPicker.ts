import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PhotoPicker {
  /** Resolves to temporary URIs, or to none when the owner cancels. */
  pickFromLibrary(selectionLimit: number): Promise<string[]>;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickFromLibrary(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    return (assets ?? []).map(({ uri }) => uri);
  },
};
