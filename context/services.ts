import { createContext, useContext } from 'react';

import type { LocalizedText } from '@/domain/language';

import type { Api } from './backend';
import type { Device } from './device';
import type { Connection, LocalMedia, MediaCache, QueryCache, RecordStore, UploadQueue } from './offline';
import type { Session } from './session';

export interface AppConfig {
  stateName: LocalizedText;
  helplineNumber: string;
  officialEmailDomain: string;
}

export interface Services {
  config: AppConfig;
  device: Device;
  session: Session;
  api: Api;
  connection: Connection;
  queue: UploadQueue;
  cache: QueryCache;
  localMedia: LocalMedia;
  mediaCache: MediaCache;
  drafts: RecordStore;
  /** Small values that outlive a restart and belong to no other store. */
  preferences: RecordStore;
  /** Loads stored data and starts sending. Every call returns the first call's result, unless that one failed. */
  start(): Promise<void>;
  /** Ends timers and listeners. */
  stop(): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
