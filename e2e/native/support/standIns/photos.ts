import type { ImageCropData } from '@react-native-community/image-editor/lib/typescript/src/types';
import { Platform } from 'react-native';
import type { Asset, ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';
import type Sharp from 'sharp';
import { readFile, writeFile } from './disk';

// Loaded on first use: most tests pick no photo.
const sharp = (bytes: Buffer) => jest.requireActual<typeof Sharp>('sharp')(bytes);

let choices: Buffer[][] = [];

export const photos = {
  camera: 'granted' as 'granted' | 'denied' | 'absent',
  /** What the user takes or picks next. With nothing chosen, she backs out. */
  choose(...files: Buffer[]): void {
    choices.push(files);
  },
  reset(): void {
    photos.camera = 'granted';
    choices = [];
  },
};

/** The worst that the picker documents: resizing failed, and it hands over the original. */
async function toAsset(bytes: Buffer): Promise<Asset> {
  const size = await sharp(bytes)
    .metadata()
    .then(
      ({ autoOrient }) => autoOrient,
      () => ({ width: 0, height: 0 }),
    );
  return { uri: writeFile(bytes), fileSize: bytes.length, ...size };
}

async function launchImageLibrary({
  selectionLimit = 1,
}: Partial<ImageLibraryOptions>): Promise<ImagePickerResponse> {
  const files = choices.shift();
  if (!files) return { didCancel: true };
  const obeysLimit = Platform.OS === 'ios' && selectionLimit > 0;
  const picked = obeysLimit ? files.slice(0, selectionLimit) : files;
  return { assets: await Promise.all(picked.map(toAsset)) };
}

async function launchCamera(): Promise<ImagePickerResponse> {
  if (photos.camera === 'absent') return { errorCode: 'camera_unavailable' };
  if (photos.camera === 'granted') return launchImageLibrary({});
  // iOS reports no denial: it shows a black viewfinder that the user can only close.
  return Platform.OS === 'ios' ? { didCancel: true } : { errorCode: 'others' };
}

async function cropImage(uri: string, { size, displaySize = size, quality = 0.9 }: ImageCropData) {
  const jpeg = await sharp(readFile(uri))
    .autoOrient()
    .extract({ left: 0, top: 0, ...size })
    .resize(displaySize.width, displaySize.height)
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer();
  return { uri: writeFile(jpeg), size: jpeg.length, type: 'image/jpeg', ...displaySize };
}

const PERMISSION_STATUS = { granted: 'granted', denied: 'blocked', absent: 'unavailable' };

export const photoModules = {
  'react-native-image-picker': () => ({ launchCamera, launchImageLibrary }),
  '@react-native-community/image-editor': () => ({ default: { cropImage } }),
  'react-native-permissions': () => ({ request: async () => PERMISSION_STATUS[photos.camera] }),
};
