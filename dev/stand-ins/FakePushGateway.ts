import { userClaimsSchema, type PushMessage, type User } from '@dutyline/core';
import type { PushGateway, Unsubscribe } from '@dutyline/mobile/src/adapters/types';
import { jwtDecode } from 'jwt-decode';

/** Delivers scripted messages and change signals to the users who are registered on one phone. */
export class FakePushGateway implements PushGateway {
  vehicleId: string | null = null;
  private readonly tokens = new Set<string>();
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly changeHandlers = new Set<() => void>();

  register(token: string): Unsubscribe {
    this.tokens.add(token);
    return () => this.tokens.delete(token);
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  followVehicle(vehicleId: string | null): void {
    this.vehicleId = vehicleId;
  }

  onChange(handler: () => void): Unsubscribe {
    this.changeHandlers.add(handler);
    return () => this.changeHandlers.delete(handler);
  }

  listUsers(): Pick<User, 'id' | 'companyId' | 'role'>[] {
    return [...this.tokens].map((token) => {
      const { sub, companyId, role } = userClaimsSchema.parse(jwtDecode(token));
      return { id: sub, companyId, role };
    });
  }

  emitMessage(userId: string, message: PushMessage): void {
    if (this.listUsers().some(({ id }) => id === userId)) this.messageHandlers.forEach((handler) => handler(message));
  }

  emitChange(): void {
    this.changeHandlers.forEach((handler) => handler());
  }
}
