import type { LogFrame } from '@heroku-management/contract';
import type { Failure } from '../../../services/api/failure';
import type { FrameSocket, PlatformApi } from '../../../services/api/PlatformApi';
import { withGap, withLines } from '../lines/buffer';
import { closedLogs, type LogsState } from '../logsSlice';
import { DrawPacer } from './DrawPacer';

/** One app's socket and buffer. Each connection goes on from where the last one stopped. */
export class LogStream {
  private state: LogsState;
  private socket: FrameSocket | undefined;
  private cursor: string | undefined;
  private wasReady = false;
  private readonly pacer = new DrawPacer(() => this.change({}));

  constructor(
    private readonly api: PlatformApi,
    private readonly appName: string,
    private readonly publish: (state: LogsState) => void,
  ) {
    this.state = { ...closedLogs, appName };
  }

  connect(): void {
    this.socket?.close();
    this.change({ status: 'connecting', failure: undefined });
    this.socket = this.api.openLogs(
      this.appName,
      { after: this.cursor },
      {
        onFrame: (frame) => this.receive(frame),
        onEnd: (failure) => this.end(failure),
      },
    );
  }

  /** For the background. The state is what the user will see on coming back. */
  suspend(): void {
    this.socket?.close();
    this.change({ status: 'connecting', failure: undefined });
  }

  end(failure?: Failure): void {
    this.socket?.close();
    this.change({ status: 'ended', failure, endedAt: Date.now() });
  }

  close(): void {
    this.socket?.close();
    this.pacer.cancel();
  }

  private receive(frame: LogFrame): void {
    const { buffer } = this.state;
    switch (frame.type) {
      case 'ready': {
        // With no line yet there is no cursor, so the backend cannot know of the break.
        const missed = this.wasReady && this.cursor === undefined && !frame.history;
        this.wasReady = true;
        const { history } = frame;
        return this.change({ status: 'live', history, buffer: missed ? withGap(buffer, undefined) : buffer });
      }
      case 'link':
        return this.change({ status: frame.up ? 'live' : 'connecting' });
      case 'gap':
        return this.change({ buffer: withGap(buffer, frame.dropped) });
      case 'lines':
        this.cursor = frame.cursor;
        this.state = { ...this.state, buffer: withLines(buffer, frame.lines, Date.now()) };
        return this.pacer.request();
    }
  }

  private change(change: Partial<LogsState>): void {
    this.pacer.cancel();
    this.publish((this.state = { ...this.state, ...change }));
  }
}
