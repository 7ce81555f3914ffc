import { LogFrame } from '@heroku-management/contract';
import { DeviceEventEmitter } from 'react-native';
import NativeWebSocketModule from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import PhoneWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { openFrameSocket } from './frameSocket';

jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: { connect: jest.fn(), close: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() },
}));

test('a socket that is closed while it connects does not stay open on Android', () => {
  globalThis.WebSocket = PhoneWebSocket;
  // As Android's module does it: a socket is known, and can be closed, only once it has opened.
  const open = new Set();
  NativeWebSocketModule.close.mockImplementation((_code, _reason, id) => open.delete(id));
  const listener = { onFrame: jest.fn(), onEnd: jest.fn() };

  openFrameSocket('wss://backend.example.com/apps/shop/logs', 'token', LogFrame, listener).close();
  const id = NativeWebSocketModule.connect.mock.lastCall.at(-1);
  open.add(id);
  DeviceEventEmitter.emit('websocketOpen', { id });
  DeviceEventEmitter.emit('websocketMessage', { id, type: 'text', data: '{"type":"gap"}' });

  expect([...open]).toEqual([]);
  expect([listener.onFrame.mock.calls, listener.onEnd.mock.calls]).toEqual([[], []]);
});
