import type { AxiosAdapter, AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { AddressBook } from './addressBook';
import type { AlertService } from './alerts';
import type { AudioService } from './audio';
import type { DocumentService } from './deviceDocuments';
import type { FileService } from './deviceFiles';
import type { LayoutDirectionService } from './layoutDirection';
import type { RichTextEditorProps } from '../components/richText/types';
import type { SubscriptionService } from './subscription';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string | null): Promise<void>;
}

interface NetworkMonitor {
  /** Reports each change of connectivity, and returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

/** Everything that the app takes from the device. createApp() receives an implementation. */
export interface Services {
  /** The server that Sign-in suggests. When it is empty, Sign-in asks for an address. */
  defaultServerUrl: string;
  deviceName: string;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  files: FileService;
  documents: DocumentService;
  audio: AudioService;
  addressBook: AddressBook;
  alerts: AlertService;
  layoutDirection: LayoutDirectionService;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
  createSocket(url: string): Socket;
  createSubscriptionService(client: AxiosInstance): SubscriptionService;
  /** Opens an address in the app that handles it, and rejects when there is none. */
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<unknown>;
  /** Opens the share sheet with a link or other text. */
  shareText(text: string): Promise<unknown>;
  getRichTextEditor(): ComponentType<RichTextEditorProps>;
  /** Further content for the Sign-in screen. */
  SignInFooter?: ComponentType;
}
