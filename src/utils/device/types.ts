/**
 * What the phone and web twins in this folder have in common. A twin declares each export with
 * the type named here, so a change to one that misses the other fails the type check.
 */

export interface Position {
  lat: number;
  lng: number;
}

export type PositionResult =
  | { status: 'found'; position: Position }
  /** Near, but not good enough to find a house by. */
  | { status: 'approximate'; position: Position }
  | { status: 'denied' }
  | { status: 'unavailable' };

export type CurrentPosition = () => Promise<PositionResult>;

/** A file on this device. `uri` can be shown in an `Image`, and may not outlive a restart. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
  /** The bytes, on the web only. A phone's network layer reads them from `uri`. */
  blob?: Blob;
}

export type AppendFile = (form: FormData, file: LocalFile) => void;

/** Resolves with null when the user backs out, and rejects when the picker fails. */
export type PickSpreadsheet = () => Promise<LocalFile | null>;

/** Saves a file where the user chooses, and rejects when it cannot be written. */
export type SaveFile = (
  name: string,
  mimeType: string,
  content: string | ArrayBuffer,
) => Promise<'saved' | 'cancelled'>;

export type ShareFile = (
  name: string,
  mimeType: string,
  content: ArrayBuffer,
) => Promise<'shared' | 'cancelled'>;

export type PhotoSource = 'camera' | 'library';

export type PhotosResult =
  | { status: 'picked'; photos: LocalFile[] }
  | { status: 'cancelled' }
  /** Denied or absent: offer the library instead. */
  | { status: 'cameraUnavailable' }
  | { status: 'tooLarge' }
  | { status: 'pdf' | 'heic'; name: string }
  | { status: 'unreadable' };

/** Never rejects. Gives at most `limit` JPEGs, each upright and below 1 MB. */
export type PickPhotos = (source: PhotoSource, limit: number) => Promise<PhotosResult>;

/** One user's picked photos, each under an id of the caller's, kept across restarts. None rejects. */
export interface KeptPhotos {
  /** On a full device nothing is kept, and `file` itself lasts until the app is closed. */
  keep(id: string, file: LocalFile): Promise<void>;
  /** Null when it was never kept, or the system has cleared it. */
  find(id: string): Promise<LocalFile | null>;
  remove(id: string): Promise<void>;
}

export type KeptPhotosOf = (userId: string) => KeptPhotos;

/** Erases every user's kept photos, apart from those of the one who is named. */
export type EraseKeptPhotos = (exceptUserId?: string) => Promise<void>;

export type ShareText = (text: string) => Promise<'shared' | 'copied' | 'cancelled' | 'failed'>;

/** Resolves with whether the text reached the clipboard. */
export type CopyText = (text: string) => Promise<boolean>;

export type DeviceLanguage = () => 'id' | 'en';

export type Unsubscribe = () => void;

/** Reports the state now or shortly after subscribing, then each change. */
export type WatchConnection = (listener: (connected: boolean) => void) => Unsubscribe;

export interface PushMessage {
  notificationId: string;
  bookingId?: string;
  consultationId?: string;
  title?: string;
  body?: string;
}

/** Nothing here throws or rejects: without pushes the app works as before. */
export interface Push {
  /** False on the web, and in a build without Firebase files. */
  isAvailable(): boolean;
  /** Asks for permission if need be. Null when it is refused or no token can be had. */
  requestToken(): Promise<string | null>;
  /** Makes the current token useless, so that nothing more reaches this phone through it. */
  deleteToken(): Promise<void>;
  onTokenRefresh(listener: (token: string) => void): Unsubscribe;
  /** A push that arrives while the app is open. The system shows nothing for it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** A tap on a push, including the one that started the app, which is reported once. */
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
  /** For the app's entry file, which also runs when a push wakes the app with no screen. */
  handleInBackground(): void;
}
