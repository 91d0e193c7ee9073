import type { AppAdapters, Unsubscribe } from '../../adapters/types';
import { ApiError } from '../../api/errors';
import { sendRequest, type CheckpointExchange, type RequestSender } from '../../api/sendRequest';

type RejectionListener = (ownerId: string, errorCode: string) => Promise<void>;

/** The bearer tokens in secure storage, by the id of their user, or of the vehicle for an ELD unit. */
export class TokenStore {
  private readonly rejectionListeners = new Set<RejectionListener>();

  private readonly newTokenListeners = new Set<() => void>();

  constructor(private readonly adapters: Pick<AppAdapters, 'secureStorage' | 'httpClient'>) {}

  /** Rejects while secure storage is locked. Only null means that there is no token. */
  readToken(ownerId: string): Promise<string | null> {
    return this.adapters.secureStorage.getItem(`token.${ownerId}`);
  }

  async saveToken(ownerId: string, token: string): Promise<void> {
    await this.adapters.secureStorage.setItem(`token.${ownerId}`, token);
    this.newTokenListeners.forEach((listener) => listener());
  }

  subscribeToNewTokens(listener: () => void): void {
    this.newTokenListeners.add(listener);
  }

  deleteToken(ownerId: string): Promise<void> {
    return this.adapters.secureStorage.removeItem(`token.${ownerId}`);
  }

  /** Calls `listener` when the API answers 401 to an owner's present token. */
  subscribeToRejections(listener: RejectionListener): Unsubscribe {
    this.rejectionListeners.add(listener);
    return () => this.rejectionListeners.delete(listener);
  }

  createSender(ownerId: string, exchange?: CheckpointExchange): RequestSender {
    return async (route, input) => {
      const token = await this.readToken(ownerId);
      try {
        return await sendRequest(this.adapters.httpClient, route, input, token ?? undefined, exchange);
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) await this.rejectToken(ownerId, token, error);
        throw error;
      }
    };
  }

  private async rejectToken(ownerId: string, rejectedToken: string | null, error: ApiError): Promise<void> {
    const wasReplacedDuringRequest = (await this.readToken(ownerId)) !== rejectedToken;
    if (wasReplacedDuringRequest) return;
    // A deactivated user's token still uploads their earlier records.
    if (error.code !== 'account_deactivated') await this.deleteToken(ownerId);
    for (const listener of this.rejectionListeners) await listener(ownerId, error.code);
  }
}
