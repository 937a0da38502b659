import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Asset, OptionsCommon } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { largestSide, shrinkPhotos } from './shrinkPhotos';
import type { SourcePhoto } from './shrinkPhotos';
import type { PickPhotos } from './types';

export type { PhotoSource, PhotosResult } from './types';

// The picker's own resizing saves memory, but leaves a PNG a PNG and promises no file size.
const pickerOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: largestSide,
  maxHeight: largestSide,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

export const pickPhotos: PickPhotos = async (source, limit) => {
  if (source === 'camera' && !(await mayUseCamera())) return { status: 'cameraUnavailable' };
  const { errorCode, assets = [] } = await (source === 'camera'
    ? launchCamera(pickerOptions)
    : launchImageLibrary({ ...pickerOptions, selectionLimit: limit }));
  if (errorCode) return { status: source === 'camera' ? 'cameraUnavailable' : 'unreadable' };
  // Android's older pickers ignore the limit.
  return shrinkPhotos(assets.slice(0, limit), readAsset);
};

/** Denied on iOS, the picker shows a black viewfinder. Android's camera app needs no permission. */
async function mayUseCamera(): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  return (await request('ios.permission.CAMERA').catch(() => 'unavailable')) === 'granted';
}

async function readAsset({ uri, width, height }: Asset): Promise<SourcePhoto> {
  if (!uri || !width || !height) throw new Error('The picked file is not an image');
  const size = { width, height };
  return {
    size,
    async toJpeg(displaySize, quality) {
      const jpeg = await ImageEditor.cropImage(uri, {
        offset: { x: 0, y: 0 },
        size,
        displaySize,
        format: 'jpeg',
        quality,
      });
      return { uri: jpeg.uri, bytes: jpeg.size };
    },
  };
}
