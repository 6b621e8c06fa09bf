import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';

import type { PickedFile } from '@domain/services/fileServices';

const maxDimensionPx = 2560;

export async function pickPhoto(
  openPhotoLibrary: (options: ImageLibraryOptions) => Promise<ImagePickerResponse>,
): Promise<PickedFile | null> {
  const { didCancel, errorCode, errorMessage, assets } = await openPhotoLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: maxDimensionPx,
    maxHeight: maxDimensionPx,
    // `quality` and `assetRepresentationMode` convert HEIC, which the server rejects, to JPEG.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;

  const { uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = null } = assets?.[0] ?? {};
  if (!uri)
    throw new Error(
      `openPhotoLibrary returned no uri: ${JSON.stringify({ errorCode, errorMessage })}`,
    );
  // iOS reports the unregistered type image/jpg.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return { uri, name: fileName, mimeType, sizeBytes: fileSize };
}
