import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createLineDecoder, isTailOverflow } from './lineDecoder.ts';

const SSE = 'text/event-stream; charset=utf-8';
const PLAIN = 'text/plain';

function decode(contentType, ...chunks) {
  const decoder = createLineDecoder(contentType);
  return chunks
    .flatMap((chunk) => decoder(Buffer.from(chunk).toString('latin1')) ?? [])
    .map((line) => Buffer.from(line, 'latin1').toString());
}

function cutAt(bytes, cuts) {
  const ends = [...cuts.map((cut) => cut % (bytes.length + 1)).sort((a, b) => a - b), bytes.length];
  return ends.map((end, index) => bytes.subarray(ends[index - 1] ?? 0, end));
}

describe.each([
  [PLAIN, (line) => `${line}\n\0`],
  [SSE, (line) => `id: 7\ndata: ${line}\n\n:\n\n`],
])('%s', (contentType, frame) => {
  test('gives the same lines however the bytes are cut', async () => {
    const line = fc
      .string({
        unit: fc.oneof(fc.constantFrom(' ', ':', '\r', '\t', 'data:', '🚚'), fc.string({ unit: 'binary' })),
      })
      .map((text) => `t${text.replace(/[\0\n]/g, '')} `);
    await fc.assert(
      fc.property(fc.array(line), fc.array(fc.nat()), (lines, cuts) => {
        expect(decode(contentType, ...cutAt(Buffer.from(lines.map(frame).join('')), cuts))).toEqual(lines);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('makes only whole lines out of any bytes', async () => {
    const piece = fc.oneof(fc.uint8Array(), fc.constantFrom('data:', '\n', '\n\n', '\r\n', '\0'));
    await fc.assert(
      fc.property(fc.array(piece, { maxLength: 40 }), (chunks) => {
        for (const line of decode(contentType, ...chunks)) {
          expect(line).toMatch(/^[^\0\n]+$/);
        }
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('keeps back a line that has not ended', () => {
    expect(decode(contentType, frame('one'), frame('two').split('two')[0], 'tw')).toEqual(['one']);
  });

  test('drops a heartbeat inside a character', () => {
    const [before, after] = frame('|').split('|');
    expect(decode(contentType, before, [0xc3], [0], [0xa9], after)).toEqual(['é']);
  });

  test('refuses a stream with no line ends', () => {
    expect(() => decode(contentType, 'data: ', 'x'.repeat(2 ** 20))).toThrow(RangeError);
  });
});

test('splits an event of several lines, with either line end, and skips events with no data', () => {
  expect(decode(SSE, 'data: a\r\ndata:  b\r', '\n\r\nevent: ping\ndata:\n\n')).toEqual(['a', ' b']);
});

test('takes lines from message events only, as Heroku’s CLI does', () => {
  expect(decode(SSE, 'event: ping\ndata: 17\n\nevent: message\ndata: a\n\ndata: b\n\n')).toEqual(['a', 'b']);
});

test.each([
  [PLAIN, '\0'],
  [SSE, ':\n\n'],
  [SSE, 'event: ping\ndata:\n\n'],
])('tells a heartbeat from a greeting and from part of a line (%s, %j)', (contentType, heartbeat) => {
  const decoder = createLineDecoder(contentType);
  expect([heartbeat, heartbeat, 'data: on'].map(decoder)).toEqual([undefined, [], undefined]);
});

test('reads either format under a wrong content type', () => {
  expect(decode('text/html', 'one\ndata: two\n')).toEqual(['one', 'data: two']);
  expect(decode('text/html', 'i', 'd: 1\ndata: one\n\n')).toEqual(['one']);
});

test('refuses an event that never ends', () => {
  expect(() => decode(SSE, `data: ${'x'.repeat(9000)}\n`.repeat(200))).toThrow();
});

test('knows Heroku’s overflow notice from an app that prints one', () => {
  const notice = 'L11 (Tail buffer overflow) -> This tail session dropped 6 messages since then';
  expect(isTailOverflow(`2026-03-14T03:07:52+00:00 heroku[logplex]: ${notice}`)).toBe(true);
  expect(isTailOverflow(`2026-03-14T03:07:52+00:00 heroku[logplex]: Error ${notice}`)).toBe(true);
  expect(isTailOverflow(`2026-03-14T03:07:52+00:00 app[web.1]: ${notice}`)).toBe(false);
});
