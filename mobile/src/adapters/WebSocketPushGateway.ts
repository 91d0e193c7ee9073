import type { PushMessage } from '@dutyline/core';
import { PushConnection, type PushConnectionOptions } from './PushConnection';
import type { PushGateway, Unsubscribe } from './types';

/** Receives messages and change signals over the server's own WebSocket, which replays the messages that the app missed. */
export class WebSocketPushGateway implements PushGateway {
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly changeHandlers = new Set<() => void>();
  private readonly connections = new Set<PushConnection>();
  private vehicleId: string | null = null;

  constructor(private readonly options: PushConnectionOptions) {}

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onChange(handler: () => void): Unsubscribe {
    this.changeHandlers.add(handler);
    return () => this.changeHandlers.delete(handler);
  }

  followVehicle(vehicleId: string | null): void {
    this.vehicleId = vehicleId;
    for (const connection of this.connections) connection.followChanges();
  }

  register(token: string): Unsubscribe {
    const connection = new PushConnection(this.options, token, {
      getVehicleId: () => this.vehicleId,
      onMessage: (message) => this.messageHandlers.forEach((handler) => handler(message)),
      onChange: () => this.changeHandlers.forEach((handler) => handler()),
    });
    this.connections.add(connection);
    return () => {
      this.connections.delete(connection);
      connection.stop();
    };
  }
}
