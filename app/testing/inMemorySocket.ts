import type { Failure } from '../src/services/api/failure';
import type { FrameSocket, SocketListener } from '../src/services/api/PlatformApi';

/** Both ends of a socket: the app holds it as a FrameSocket, and a test pushes frames through it. */
export class InMemorySocket<Frame, Sent = never> implements FrameSocket<Sent> {
  open = true;
  readonly sent: Sent[] = [];
  onSend?: (frame: Sent) => void;
  onClose?: () => void;
  private readonly listener: SocketListener<Frame>;

  constructor(listener: SocketListener<Frame>) {
    this.listener = listener;
  }

  push(frame: Frame): void {
    queueMicrotask(() => this.open && this.listener.onFrame(frame));
  }

  end(failure?: Failure): void {
    queueMicrotask(() => {
      if (!this.open) return;
      this.close();
      this.listener.onEnd(failure);
    });
  }

  send(frame: Sent): boolean {
    if (!this.open) return false;
    this.sent.push(frame);
    this.onSend?.(frame);
    return true;
  }

  close(): void {
    this.open = false;
    this.onClose?.();
  }
}
