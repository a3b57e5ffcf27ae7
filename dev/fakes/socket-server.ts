import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import type { ClientMessage, ServerMessage, SocketEvent } from '@/lib/api/types';

/** A stand-in for the server's WebSocket, which emits the events that a test publishes. */
export class FakeSocketServer {
  /** Every message that a client sent, in order. */
  readonly messages: ClientMessage[] = [];
  readonly refusedTopics = new Set<string>();

  private readonly topicsByClient = new Map<WebSocket, Set<string>>();

  constructor(server: Server) {
    new WebSocketServer({ server, path: '/socket' }).on('connection', (client) => {
      this.topicsByClient.set(client, new Set());
      client.on('close', () => this.topicsByClient.delete(client));
      client.on('message', (data) => this.handleMessage(client, JSON.parse(String(data))));
    });
  }

  hasSubscriber(topic: string): boolean {
    return [...this.topicsByClient.values()].some((topics) => topics.has(topic));
  }

  publish(event: SocketEvent): void {
    for (const [client, topics] of this.topicsByClient) {
      if (topics.has(event.topic)) sendMessage(client, event);
    }
  }

  /** Closes every connection with `code`, or without a closing handshake if it is omitted. */
  dropConnections(code?: number): void {
    for (const client of this.topicsByClient.keys()) {
      if (code) client.close(code);
      else client.terminate();
    }
    this.topicsByClient.clear();
  }

  private handleMessage(client: WebSocket, message: ClientMessage): void {
    this.messages.push(message);
    if (message.type === 'authenticate') return sendMessage(client, { type: 'ready' });
    if (message.type === 'ping') return sendMessage(client, { type: 'pong' });
    const { topic } = message;
    const topics = this.topicsByClient.get(client);
    if (message.type === 'unsubscribe') return void topics?.delete(topic);
    if (this.refusedTopics.has(topic)) return sendMessage(client, { type: 'refused', topic });
    topics?.add(topic);
    sendMessage(client, { type: 'subscribed', topic });
  }
}

function sendMessage(client: WebSocket, message: ServerMessage): void {
  client.send(JSON.stringify(message));
}
