import type {User} from '@/generated';
import type {TokenStorage} from '@/services';

import {ObservableValue, type Observable} from './observable';
import type {JsonStorage} from './storage';

const STORAGE_KEY = 'session';

export type {User};

export type Session =
  | {status: 'anonymous'; user: null}
  /** An expired session keeps the account's data open, and syncs nothing. */
  | {status: 'signedIn' | 'expired'; user: User};

export interface Credentials {
  token: string;
  user: User;
}

const ANONYMOUS_SESSION: Session = {status: 'anonymous', user: null};

/**
 * The user is in plain storage, so that start-up needs no asynchronous read. The
 * token is in the token storage, and counts only while the status is `signedIn`.
 */
export class SessionStore implements Observable<Session> {
  private readonly session: ObservableValue<Session>;
  private token: string | null | undefined;

  readonly get;
  readonly subscribe;

  constructor(
    private readonly storage: JsonStorage,
    private readonly tokenStorage: TokenStorage,
  ) {
    this.session = new ObservableValue(
      storage.read<Session>(STORAGE_KEY) ?? ANONYMOUS_SESSION,
    );
    this.get = this.session.get;
    this.subscribe = this.session.subscribe;
  }

  async getToken(): Promise<string | null> {
    if (this.get().status === 'signedIn' && this.token === undefined) {
      const storedToken = await this.tokenStorage.getToken();
      // The session can have changed during the read.
      this.token = this.token === undefined ? storedToken : this.token;
    }
    return this.token ?? null;
  }

  isCurrentToken(token: string | null): boolean {
    return this.get().status === 'signedIn' && token === this.token;
  }

  async start({token, user}: Credentials): Promise<void> {
    const previous = this.get();
    if (previous.status === 'signedIn') {
      // A crash below must not pair the new token with the previous user.
      this.storage.write(STORAGE_KEY, {...previous, status: 'expired'});
    }
    await this.tokenStorage.setToken(token);
    this.commit({status: 'signedIn', user}, token);
  }

  /** Ignores a late response that describes another user. */
  updateUser(user: User): void {
    const session = this.get();
    if (session.status !== 'anonymous' && session.user.id === user.id) {
      this.commit({status: session.status, user}, this.token);
    }
  }

  expire(): void {
    const {user} = this.get();
    if (user) {
      this.commit({status: 'expired', user}, null);
      this.discardStoredToken();
    }
  }

  end(): void {
    this.commit(ANONYMOUS_SESSION, null);
    this.discardStoredToken();
  }

  private commit(session: Session, token: string | null | undefined): void {
    this.storage.write(STORAGE_KEY, session);
    this.token = token;
    this.session.set(session);
  }

  private discardStoredToken(): void {
    this.tokenStorage.removeToken().catch(() => {
      // A remaining token is never read, and the next sign-in overwrites it.
    });
  }
}
