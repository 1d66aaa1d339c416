import type { ServerEvent } from '../../frontend/src/services/eventSocket';
import type { Socket } from '../../frontend/src/services/types';

/** A WebSocket that opens and accepts any credentials while `isReachable()` is true. */
export class FakeSocket {
  onopen: Socket['onopen'] = null;
  onmessage: Socket['onmessage'] = null;
  onclose: Socket['onclose'] = null;
  readonly sentFrames: unknown[] = [];

  constructor(isReachable: () => boolean) {
    void Promise.resolve().then(() =>
      isReachable() ? this.callHandler(this.onopen, {}) : this.close(1006),
    );
  }

  send(frame: unknown): void {
    this.sentFrames.push(frame);
    this.emitEvent({ type: 'ready' });
  }

  close(code = 1000): void {
    this.callHandler(this.onclose, { code });
  }

  emitEvent(event: ServerEvent): void {
    this.callHandler(this.onmessage, { data: JSON.stringify(event) });
  }

  private callHandler(handler: unknown, event: object): void {
    (handler as ((event: object) => void) | null)?.(event);
  }
}
