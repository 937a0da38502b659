import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Asset, OptionsCommon } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { shrinkPhotos } from './shrinkPhotos';
import type { SourcePhoto } from './shrinkPhotos';
import { showSheet } from './transitions';
import type { PickPhotos } from './types';

export type { PhotoSource, PhotosResult } from './types';

// The editor does all the shrinking. To resize a photo or convert a HEIC, Android's picker decodes
// it whole, which takes 200 MB at 50 megapixels.
const pickerOptions: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: Platform.OS === 'android' ? 'current' : 'compatible',
};

export const pickPhotos: PickPhotos = async (source, limit) => {
  if (source === 'camera' && !(await mayUseCamera())) return { status: 'cameraUnavailable' };
  const { errorCode, assets = [] } = await showSheet(() =>
    source === 'camera'
      ? launchCamera(pickerOptions)
      : launchImageLibrary({ ...pickerOptions, selectionLimit: limit }),
  );
  if (errorCode) return { status: source === 'camera' ? 'cameraUnavailable' : 'unreadable' };
  // Android's older pickers ignore the limit.
  const picked = assets.slice(0, limit).map((asset) => ({ ...asset, name: asset.fileName }));
  return shrinkPhotos(picked, readAsset);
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
