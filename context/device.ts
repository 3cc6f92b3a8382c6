import type { ComponentType, Ref } from 'react';

import type { Language } from '@/domain/language';
import type { NotificationData, UserNotification } from '@/domain/notification';
import type { Coordinates, Position } from '@/domain/position';

export type Unsubscribe = () => void;
export type Bytes = Uint8Array<ArrayBuffer>;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One directory. Files are addressed by name, because the directory's absolute path can change between launches. */
export interface FileStore {
  write(fileName: string, bytes: Bytes): Promise<void>;
  /** Resolves to null when the file does not exist, as does `getUri`. */
  read(fileName: string): Promise<Bytes | null>;
  getUri(fileName: string): Promise<string | null>;
  remove(fileName: string): Promise<void>;
  /** Resolves to the file names, oldest first. */
  list(): Promise<string[]>;
}

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary full-size image. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady?: () => void;
  onError: () => void;
  onCodeScanned?: (payload: string) => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** A decoded image, already rotated upright. */
export interface Bitmap extends ImageSize {
  resize(size: ImageSize): Promise<Bitmap>;
  /** Encodes without metadata. `quality` runs from 0 to 1. */
  encodeJpeg(quality: number): Promise<Bytes>;
  release(): void;
}

export interface LocationProvider {
  requestPermission(): Promise<boolean>;
  /** Rejects when location is switched off, and may never settle indoors. */
  getPosition(): Promise<Position>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  bytes: Bytes;
  signal: AbortSignal;
  onProgress(sentByteCount: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface SystemNotifier {
  hasPermission(): Promise<boolean>;
  /** `channelName` labels the app's notifications in Android's settings. */
  requestPermission(channelName: string): Promise<void>;
  show(notification: UserNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
  description?: string;
  color: string;
}

export interface MarkerMapProps {
  /** At least one. The map fills its parent and fits them all. */
  markers: MapMarker[];
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Each method opens the system share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Renders `html` on A4 pages. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBase64(): Promise<string>;
}

/** Each method resolves to null when the user cancels. */
export interface Pickers {
  pickImageUri(): Promise<string | null>;
  pickFile(): Promise<PickedFile | null>;
}

export interface Speech {
  hasVoice(language: Language): Promise<boolean>;
  /** Resolves when the speech ends or is stopped. */
  speak(text: string, language: Language): Promise<void>;
  stop(): void;
}

export interface Recorder {
  /** Resolves to false when the microphone is not permitted. */
  start(): Promise<boolean>;
  /** Resolves to the recording as MP4 audio. */
  stop(): Promise<Bytes>;
}

export interface Audio {
  useRecorder(): Recorder;
  /** Returns a function that stops the playback and frees the player; call it after `onEnd` too. */
  play(uri: string, onEnd: () => void): Unsubscribe;
}

/** What the app needs from the phone. Dev entries and tests replace the parts that their platform lacks. */
export interface Device {
  storage: KeyValueStorage;
  /** Unsent media, which the operating system never purges. */
  documentFiles: FileStore;
  /** Downloaded media, which the operating system may purge. */
  cacheFiles: FileStore;
  camera: Camera;
  location: LocationProvider;
  notifier: SystemNotifier;
  sharing: Sharing;
  pickers: Pickers;
  speech: Speech;
  audio: Audio;
  /** Null in an Android build without a Maps key, where mounting a map would crash the app. */
  MarkerMap: ComponentType<MarkerMapProps> | null;
  decodeImage(uri: string): Promise<Bitmap>;
  uploadBytes(request: UploadRequest): Promise<UploadResponse>;
  createUuid(): string;
  /** Opens the app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  interceptBackButton(listener: () => void): Unsubscribe;
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
