import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { connect } from 'node:tls';
import { expect, test, vi } from 'vitest';
import { attachByRendezvous } from './rendezvous.ts';

vi.mock('node:tls');

const options = {
  apiUrl: 'http://127.0.0.1:1',
  connectMs: 5000,
  bootMs: 5000,
  signal: new AbortController().signal,
};

/** A stream stands for the socket, so that a test decides where each packet ends. */
function attach(packets: string[]) {
  const socket = Object.assign(new PassThrough(), {
    write: vi.fn(),
    setNoDelay: () => socket,
    setKeepAlive: vi.fn(() => socket),
  });
  vi.mocked(connect).mockReturnValue(socket as never);
  const attached = attachByRendezvous('rendezvous://127.0.0.1:5000/secret?x=1', options);
  socket.emit('secureConnect');
  for (const packet of [...packets, null]) socket.push(packet);
  socket.on('end', () => socket.destroy());
  return { attached, socket };
}

test('the secret goes with its query, and output that shares a packet with the greeting is kept', async () => {
  const { attached, socket } = attach(['rendez', 'vous\r\nfirst\r\n', 'second']);
  expect(await text((await attached).stream)).toBe('first\r\nsecond');
  expect(socket.write).toHaveBeenCalledExactlyOnceWith('secret?x=1\r\n');
  expect(connect).toHaveBeenCalledWith(expect.objectContaining({ port: 5000, rejectUnauthorized: true }));
});

test('a silent link is probed more often than a NAT gateway forgets it, which can be four minutes', async () => {
  const { attached, socket } = attach(['rendezvous\r\n']);
  await attached;
  expect(socket.setKeepAlive).toHaveBeenCalledWith(
    true,
    expect.toSatisfy((ms) => ms < 240_000),
  );
});

test.each([
  [['rendez'], 'hung up before the dyno started'],
  [['x'.repeat(5000)], 'cannot be read'],
])('a greeting that never ends is a failure', async (packets, words) => {
  await expect(attach(packets).attached).rejects.toThrow(words);
});
