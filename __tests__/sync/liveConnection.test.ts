import { focusManager, onlineManager } from '@tanstack/react-query';

import { startLiveConnection } from '../../src/sync/liveConnection';
import { FakeSocket } from '../support/FakeSocket';

const onConnect = jest.fn();
const onUpdate = jest.fn();
let stopConnection: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  FakeSocket.install();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  stopConnection = startLiveConnection({
    apiUrl: 'https://api.test',
    token: 'a',
    onConnect,
    onUpdate,
  });
});
afterEach(() => {
  stopConnection();
  jest.useRealTimers();
});

test('the token travels in the first message and not in the URL', () => {
  const socket = FakeSocket.getLatest();
  socket.onopen?.();
  expect(socket.url).toBe('wss://api.test/live');
  expect(socket.send.mock.calls).toEqual([['{"token":"a"}']]);
});

test('an update reports its resources', () => {
  FakeSocket.getLatest().receive([]);
  FakeSocket.getLatest().receive(['invitations', 'notifications']);
  expect(onUpdate.mock.calls).toEqual([[['invitations', 'notifications']]]);
});

test('a confirmed connection stays open', () => {
  FakeSocket.getLatest().receive([]);
  jest.advanceTimersByTime(3_600_000);
  expect(FakeSocket.instances).toHaveLength(1);
});

test('a lost connection is reopened and reported as a reconnection', () => {
  FakeSocket.getLatest().receive([]);
  FakeSocket.getLatest().onclose?.({ code: 1006 });
  jest.advanceTimersByTime(2_000);
  FakeSocket.getLatest().receive([]);
  expect(onConnect.mock.calls).toEqual([[false], [true]]);
});

test('handshakes that never complete are retried with backoff', () => {
  jest.advanceTimersByTime(600_000);
  expect(FakeSocket.instances.length).toBeGreaterThan(5);
  expect(FakeSocket.instances.length).toBeLessThan(25);
});

test('the socket closes in the background and reopens in the foreground', () => {
  focusManager.setFocused(false);
  jest.advanceTimersByTime(600_000);
  expect(FakeSocket.instances).toHaveLength(1);
  expect(FakeSocket.getLatest().close).toHaveBeenCalled();

  focusManager.setFocused(true);
  expect(FakeSocket.instances).toHaveLength(2);
});

test.each([4401, 4429])('close code %i is not followed by a reconnection', (code) => {
  FakeSocket.getLatest().onclose?.({ code });
  jest.advanceTimersByTime(600_000);
  expect(FakeSocket.instances).toHaveLength(1);
});

test('close code 4401 reports a session update', () => {
  FakeSocket.getLatest().onclose?.({ code: 4401 });
  expect(onUpdate).toHaveBeenCalledWith(['session']);
});
