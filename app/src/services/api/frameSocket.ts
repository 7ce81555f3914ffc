import { BEARER_SUBPROTOCOL, DEAD_LINK_MS, EndFrame, REQUEST_TIMEOUT_MS } from '@heroku-management/contract';
import type * as z from 'zod';
import { failureOfKind, type Failure } from './failure';
import type { FrameSocket, SocketListener } from './PlatformApi';

const TICK_MS = 1000;

/** Opens a socket of JSON frames, and deals with the pings, the end frame and a dead link. */
export function openFrameSocket<Frame, Sent>(
  url: string,
  token: string,
  schema: z.ZodType<Frame>,
  listener: SocketListener<Frame>,
): FrameSocket<Sent> {
  const socket = new WebSocket(url, [BEARER_SUBPROTOCOL, token]);

  // Silence is counted in ticks, not by the clock: Android pauses timers in the background,
  // and time spent there says nothing about the link.
  let patienceMs = REQUEST_TIMEOUT_MS;
  const watchdog = setInterval(() => {
    patienceMs -= TICK_MS;
    if (patienceMs <= 0) end(failureOfKind('unreachable'));
  }, TICK_MS);
  const heard = (): void => void (patienceMs = DEAD_LINK_MS - TICK_MS);

  function close(): void {
    clearInterval(watchdog);
    socket.onmessage = socket.onclose = null;
    // Android ignores a close while it connects, and would then keep the socket open for good.
    socket.onopen = () => socket.close();
    socket.close();
  }

  function end(failure?: Failure): void {
    close();
    listener.onEnd(failure);
  }

  socket.onopen = heard;
  socket.onclose = () => end(failureOfKind('unreachable'));
  socket.onmessage = ({ data }) => {
    heard();
    const message = parseJson(data);
    const frame = schema.safeParse(message);
    if (frame.success) return listener.onFrame(frame.data);

    const ending = EndFrame.safeParse(message);
    if (ending.success) return end(ending.data.error);

    // A ping, or a type from a newer backend, is passed over. A damaged frame would be lost lines.
    const isOtherType = frame.error.issues[0]?.path[0] === 'type';
    if (!isOtherType) end(failureOfKind('not_this_backend'));
  };

  return {
    close,
    send(frame) {
      if (socket.readyState !== WebSocket.OPEN) return false;
      socket.send(JSON.stringify(frame));
      return true;
    },
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
