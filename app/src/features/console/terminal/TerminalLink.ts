import type {
  FromPage,
  TerminalLook,
  TerminalModes,
  TerminalSize,
  ToPage,
} from '../../../../terminal/messages';
import { Observable } from '../../../services/Observable';

export interface TerminalState {
  /** Undefined until the page has loaded and measured itself. */
  size: TerminalSize | undefined;
  modes: TerminalModes;
  /** This is false while the user has scrolled up. */
  following: boolean;
}

export interface TerminalListener {
  /** The page is new and blank: at first, and again after the system killed it. */
  onLoaded(): void;
  onDrawn(offset: number): void;
  onReply(data: string): void;
}

const BLANK: TerminalState = {
  size: undefined,
  modes: { bracketedPaste: false, applicationCursor: false },
  following: true,
};

/** Exchanges messages with the terminal page, whether a web view or a frame holds it. */
export class TerminalLink extends Observable<TerminalState> {
  private listener: TerminalListener | undefined;
  private deliver: ((message: ToPage) => void) | undefined;
  private look: TerminalLook | undefined;
  private transcriptWaiters: ((text: string) => void)[] = [];

  constructor() {
    super(BLANK);
  }

  get isLoaded(): boolean {
    return this.deliver !== undefined;
  }

  listen(listener: TerminalListener | undefined): void {
    this.listener = listener;
  }

  post(message: ToPage): void {
    this.deliver?.(message);
  }

  setLook(look: TerminalLook): void {
    this.look = look;
    this.post({ type: 'look', look });
  }

  readTranscript(): Promise<string> {
    this.post({ type: 'transcript' });
    return new Promise((resolve) => this.transcriptWaiters.push(resolve));
  }

  /** Takes a message from the page, with the way to answer it. */
  receive(text: string, deliver: (message: ToPage) => void): void {
    const message = JSON.parse(text) as FromPage;
    switch (message.type) {
      case 'loaded':
        this.deliver = deliver;
        this.update(BLANK);
        if (this.look) this.setLook(this.look);
        return this.listener?.onLoaded();
      case 'measured':
        return this.update({ size: message.size });
      case 'modes':
        return this.update({ modes: message.modes });
      case 'following':
        return this.update({ following: message.following });
      case 'drawn':
        return this.listener?.onDrawn(message.offset);
      case 'reply':
        return this.listener?.onReply(message.data);
      case 'transcript':
        return this.transcriptWaiters.splice(0).forEach((resolve) => resolve(message.text));
    }
  }
}
