import { getBackoffDelay } from '../utils/timing';
import type { Socket } from './types';

const CLOSE_CODES_OF_ENDED_ACCESS = [4401, 4403];

export interface ServerEvent {
  type: string;
  [name: string]: unknown;
}

interface EventSocketOptions {
  createSocket(): Socket;
  getCredentials(): { token: string | null; organizationId: string };
  /** Called on the first connection and on every later one. Events in between were missed. */
  onReady(): void;
  onEvent(event: ServerEvent): void;
  onAccessEnded(): void;
}

export interface EventSocket {
  /** Replaces the connection now, instead of waiting out the backoff. */
  reconnect(): void;
  close(): void;
}

export function openEventSocket(options: EventSocketOptions): EventSocket {
  let socket: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect(): void {
    close();
    socket = options.createSocket();
    socket.onopen = () => socket?.send(JSON.stringify(options.getCredentials()));
    socket.onmessage = (message) => {
      const event = JSON.parse(message.data as string) as ServerEvent;
      if (event.type !== 'ready') return options.onEvent(event);
      failureCount = 0;
      options.onReady();
    };
    socket.onclose = ({ code }) => {
      timer = setTimeout(reconnect, getBackoffDelay(failureCount++));
      if (CLOSE_CODES_OF_ENDED_ACCESS.includes(code)) options.onAccessEnded();
    };
  }

  reconnect();
  return { reconnect, close };
}
