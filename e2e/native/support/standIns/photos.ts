import type { ImageCropData } from '@react-native-community/image-editor/lib/typescript/src/types';
import { Platform } from 'react-native';
import type { Asset, ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';
import type Sharp from 'sharp';
import { readFile, writeFile } from './disk';
import { presenter } from './presenter';
import { silence } from './silence';

// Loaded on first use: most tests pick no photo.
const sharp = (bytes: Buffer) => jest.requireActual<typeof Sharp>('sharp')(bytes);

let choices: Buffer[][] = [];

export const photos = {
  camera: 'granted' as 'granted' | 'denied' | 'absent',
  picker: 'answers' as 'answers' | 'fails' | 'hangs',
  /** What the user takes or picks next. With nothing chosen, she backs out. */
  choose(...files: Buffer[]): void {
    choices.push(files);
  },
  reset(): void {
    photos.camera = 'granted';
    photos.picker = 'answers';
    choices = [];
  },
};

/** Android's picker decodes a photo whole to resize it, or to turn a HEIC into a JPEG. */
function mayDecodeWhole(options: Partial<ImageLibraryOptions>): boolean {
  const { maxWidth, maxHeight, quality = 1, assetRepresentationMode } = options;
  return Boolean(maxWidth && maxHeight) || quality < 1 || assetRepresentationMode !== 'current';
}

/** It hands over the original. */
async function toAsset(bytes: Buffer): Promise<Asset> {
  const size = await sharp(bytes)
    .metadata()
    .then(
      ({ autoOrient }) => autoOrient,
      () => ({ width: 0, height: 0 }),
    );
  return { uri: writeFile(bytes), fileSize: bytes.length, ...size };
}

async function launchImageLibrary(
  options: Partial<ImageLibraryOptions>,
): Promise<ImagePickerResponse> {
  if (Platform.OS === 'android' && mayDecodeWhole(options)) console.error('Out of memory at 50 MP');
  if (photos.picker === 'hangs') return silence();
  if (photos.picker === 'fails') return { errorCode: 'others' };
  const { selectionLimit = 1 } = options;
  const files = choices.shift();
  if (!files) return { didCancel: true };
  const obeysLimit = Platform.OS === 'ios' && selectionLimit > 0;
  const picked = obeysLimit ? files.slice(0, selectionLimit) : files;
  return { assets: await Promise.all(picked.map(toAsset)) };
}

async function launchCamera(options: Partial<ImageLibraryOptions>): Promise<ImagePickerResponse> {
  if (photos.camera === 'absent') return { errorCode: 'camera_unavailable' };
  if (photos.camera === 'granted') return launchImageLibrary(options);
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
  'react-native-image-picker': () => ({
    launchCamera,
    launchImageLibrary: (options: ImageLibraryOptions) =>
      presenter.showSheet(() => launchImageLibrary(options)),
  }),
  '@react-native-community/image-editor': () => ({ default: { cropImage } }),
  'react-native-permissions': () => ({ request: async () => PERMISSION_STATUS[photos.camera] }),
};
