import type { ClientMessage, ServerMessage } from './types';

export const PING_INTERVAL_MS = 15_000;
export const REPLY_TIMEOUT_MS = 10_000;

export interface SocketLink {
  send(message: ClientMessage): void;
  /** Closes the connection without calling `onClose`. */
  close(): void;
}

interface SocketLinkHandlers {
  onMessage(message: ServerMessage): void;
  /** `code` is undefined when the server stopped answering. */
  onClose(code?: number): void;
}

/**
 * One authenticated WebSocket connection with a watchdog. With weak signal a connection can stop
 * carrying data without closing, which only an unanswered ping reveals.
 */
export function openSocketLink(
  url: string,
  token: string,
  handlers: SocketLinkHandlers,
): SocketLink {
  const socket = new WebSocket(url);
  let watchdogTimer = setTimeout(handlers.onClose, REPLY_TIMEOUT_MS);

  function send(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function sendPing(): void {
    send({ type: 'ping' });
    watchdogTimer = setTimeout(handlers.onClose, REPLY_TIMEOUT_MS);
  }

  socket.onopen = () => send({ type: 'authenticate', token });
  socket.onmessage = (event) => {
    clearTimeout(watchdogTimer);
    watchdogTimer = setTimeout(sendPing, PING_INTERVAL_MS);
    handlers.onMessage(JSON.parse(event.data as string) as ServerMessage);
  };
  socket.onclose = (event) => handlers.onClose(event.code);

  return {
    send,
    close() {
      clearTimeout(watchdogTimer);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
