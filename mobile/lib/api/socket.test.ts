import { waitFor } from '@testing-library/react-native';

import { createTestApp, TEST_TOKEN } from '@/test';

import type { SocketEvent } from './types';

const TOPIC = 'course:1';
const event = { type: 'pin.updated', topic: TOPIC } as SocketEvent;

function createListener() {
  return { onEvent: jest.fn(), onSubscribed: jest.fn() };
}

async function createSubscribedApp() {
  const app = await createTestApp();
  const listener = createListener();
  const unsubscribe = app.socket.subscribe(TOPIC, listener);
  await waitFor(() => expect(listener.onSubscribed).toHaveBeenCalled());
  return { ...app, listener, unsubscribe };
}

test('the first subscription authenticates and then subscribes', async () => {
  const { server } = await createSubscribedApp();

  expect(server.socket.messages).toEqual([
    { type: 'authenticate', token: TEST_TOKEN },
    { type: 'subscribe', topic: TOPIC },
  ]);
});

test('a topic stays subscribed while one of two listeners remains', async () => {
  const { server, socket, unsubscribe } = await createSubscribedApp();
  const secondListener = createListener();
  socket.subscribe(TOPIC, secondListener);

  unsubscribe();
  server.socket.publish(event);

  await waitFor(() => expect(secondListener.onEvent).toHaveBeenCalledWith(event));
});

test('the connection closes when its last listener leaves', async () => {
  const { server, socket, unsubscribe } = await createSubscribedApp();

  unsubscribe();

  expect(socket.status.getState()).toBe('idle');
  await waitFor(() => expect(server.socket.hasSubscriber(TOPIC)).toBe(false));
});

test('a dropped connection is reopened and onSubscribed is called again', async () => {
  const { server, listener } = await createSubscribedApp();

  server.socket.dropConnections();

  await waitFor(() => expect(listener.onSubscribed).toHaveBeenCalledTimes(2));
});

test('a refused topic does not call onSubscribed', async () => {
  const { server, socket } = await createSubscribedApp();
  const [refusedListener, laterListener] = [createListener(), createListener()];
  server.socket.refusedTopics.add('user:2');

  socket.subscribe('user:2', refusedListener);
  socket.subscribe('user:3', laterListener);

  await waitFor(() => expect(laterListener.onSubscribed).toHaveBeenCalled());
  expect(refusedListener.onSubscribed).not.toHaveBeenCalled();
});

test('close code 4401 ends the session', async () => {
  const { server, session } = await createSubscribedApp();

  server.socket.dropConnections(4401);

  await waitFor(() => expect(session.getState().status).toBe('expired'));
});
