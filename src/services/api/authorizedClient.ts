import { Mutex } from 'async-mutex';
import { ApiError, hasErrorCode, NetworkError } from './errors';
import type { ApiCall, HttpClient } from './httpClient';
import type { Tokens } from './types';

export type AccessLoss = 'expired' | 'revoked' | 'noMembership';

const ACCESS_LOSS_BY_CODE: Partial<Record<string, AccessLoss>> = {
  invalid_token: 'expired',
  device_revoked: 'revoked',
  no_membership: 'noMembership',
};

export function findAccessLoss(error: unknown): AccessLoss | null {
  return error instanceof ApiError ? (ACCESS_LOSS_BY_CODE[error.code] ?? null) : null;
}

interface AuthorizedClientOptions {
  http: HttpClient;
  tokens: Tokens;
  saveTokens: (tokens: Tokens) => Promise<void>;
  onAccessLoss: (loss: AccessLoss) => void;
}

/** Sends one session's requests, and refreshes its tokens. */
export class AuthorizedClient {
  readonly baseUrl: string;
  private readonly refreshMutex = new Mutex();
  private readonly closeController = new AbortController();
  private currentTokens: Tokens;

  constructor(private readonly options: AuthorizedClientOptions) {
    this.baseUrl = options.http.baseUrl;
    this.currentTokens = options.tokens;
  }

  get tokens(): Tokens {
    return this.currentTokens;
  }

  request<Data>(call: ApiCall<Data>, timeoutMs?: number): Promise<Data> {
    const { signal } = this.closeController;
    return this.runWithAccessToken(accessToken =>
      this.options.http.request(call, { accessToken, timeoutMs, signal }),
    );
  }

  /** Runs `operation`, and once more with a refreshed token if the server refuses the first. */
  async runWithAccessToken<Result>(operation: (token: string) => Promise<Result>): Promise<Result> {
    const initialTokens = this.currentTokens;
    try {
      return await operation(initialTokens.accessToken).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'invalid_token')) throw error;
        await this.refreshTokens(initialTokens);
        return operation(this.currentTokens.accessToken);
      });
    } catch (error) {
      const loss = findAccessLoss(error);
      if (loss) this.options.onAccessLoss(loss);
      throw error;
    }
  }

  /** Aborts the requests in flight, and resolves once no refresh can save tokens any more. */
  async close(): Promise<void> {
    this.closeController.abort();
    await this.refreshMutex.waitForUnlock();
  }

  private refreshTokens(refusedTokens: Tokens): Promise<void> {
    return this.refreshMutex.runExclusive(async () => {
      if (this.currentTokens !== refusedTokens) return;
      const body = { refreshToken: refusedTokens.refreshToken };
      const tokens = await this.options.http.request(
        client => client.POST('/auth/refresh', { body }),
        { signal: this.closeController.signal },
      );
      if (!tokens.refreshToken) throw new NetworkError('the response has no refreshToken');
      // Saved first: using a successor that was not saved would invalidate the saved token.
      await this.options.saveTokens(tokens);
      this.currentTokens = tokens;
    });
  }
}
