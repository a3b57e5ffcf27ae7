import { openSocketLink, PING_INTERVAL_MS, REPLY_TIMEOUT_MS } from './socket-link';

function openLink() {
  jest.useFakeTimers();
  const socket = { send: jest.fn(), onmessage: (_event: { data: string }) => {} };
  jest.spyOn(globalThis, 'WebSocket').mockReturnValue(socket as unknown as WebSocket);
  const onClose = jest.fn();
  openSocketLink('ws://127.0.0.1/socket', 'token', { onMessage: jest.fn(), onClose });
  const receive = (type: string) => socket.onmessage({ data: JSON.stringify({ type }) });
  return { socket, onClose, receive };
}

test('a connection that never becomes ready is reported as closed', () => {
  const { onClose } = openLink();

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(onClose).toHaveBeenCalled();
});

test('an unanswered ping reports the connection as closed', () => {
  const { socket, onClose, receive } = openLink();
  receive('ready');

  jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS);

  expect(socket.send).toHaveBeenCalledWith('{"type":"ping"}');
  expect(onClose).toHaveBeenCalled();
});

test('an answered ping keeps the connection', () => {
  const { onClose, receive } = openLink();
  receive('ready');
  jest.advanceTimersByTime(PING_INTERVAL_MS);

  receive('pong');
  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(onClose).not.toHaveBeenCalled();
});
