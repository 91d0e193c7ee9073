import type { PushMessage } from '@dutyline/core';
import type { PushGateway, Unsubscribe } from '@dutyline/mobile/src/adapters/types';
import { jwtDecode } from 'jwt-decode';

/** Delivers scripted messages to the users who are registered on one phone. */
export class FakePushGateway implements PushGateway {
  private readonly tokens = new Set<string>();
  private readonly handlers = new Set<(message: PushMessage) => void>();

  register(token: string): Unsubscribe {
    this.tokens.add(token);
    return () => this.tokens.delete(token);
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitMessage(userId: string, message: PushMessage): void {
    if ([...this.tokens].some((token) => jwtDecode(token).sub === userId))
      this.handlers.forEach((handler) => handler(message));
  }
}
