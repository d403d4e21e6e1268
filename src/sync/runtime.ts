import {
  createApiClient,
  formatBearerHeader,
  type ApiClient,
} from '@/api/client';
import type {ReasonCode} from '@/api/reasonCode';
import {deleteAccount, getAccountDeletion, logOut} from '@/generated';
import {i18n} from '@/i18n/i18n';

import {openAccount, type Account, type RuntimeServices} from './account';
import {
  ANONYMOUS_ACCOUNT_ID,
  countDrafts,
  eraseAccountData,
  eraseSyncedData,
  moveAccountData,
  openAccountData,
} from './accountData';
import {ObservableValue} from './observable';
import {SessionStore, type Credentials} from './session';
import {JsonStorage} from './storage';

const PROMPT_KEY = 'account-prompt';

/** A question about the account's data. It is stored until it is answered. */
export type AccountPrompt =
  | {type: 'moveItems'; itemCount: number}
  | {type: 'accountDeleted'; accountId: string; unsyncedCount: number};

export interface RuntimeOptions {
  /** The clock that times saves. Default: `Date.now`. */
  getNowMs?: () => number;
}

export function createRuntime(
  services: RuntimeServices,
  options: RuntimeOptions = {},
): Runtime {
  return new Runtime(services, options);
}

/** Owns the session, and keeps the account that belongs to it open. */
export class Runtime {
  readonly deviceStorage: JsonStorage;
  readonly session: SessionStore;
  /** Sends the token of whichever session is current. */
  readonly api: ApiClient;
  readonly account: ObservableValue<Account>;
  readonly prompt: ObservableValue<AccountPrompt | null>;

  private isStarted = false;

  constructor(
    private readonly services: RuntimeServices,
    private readonly options: RuntimeOptions,
  ) {
    this.deviceStorage = new JsonStorage(services.storage, 'device/');
    this.session = new SessionStore(this.deviceStorage, services.tokenStorage);
    this.api = this.createApi();
    this.account = new ObservableValue(this.openSessionAccount());
    this.prompt = new ObservableValue(
      this.deviceStorage.read<AccountPrompt>(PROMPT_KEY) ?? null,
    );
    this.session.subscribe(() => {
      if (this.getSessionAccountId() !== this.account.get().id) {
        this.reopenAccount();
      }
    });
  }

  /** Starts automatic sync. */
  start(): void {
    this.isStarted = true;
    this.account.get().sync.start();
  }

  stop(): void {
    this.isStarted = false;
    this.account.get().sync.stop();
  }

  async signIn(credentials: Credentials): Promise<void> {
    if (this.session.get().user?.id !== credentials.user.id) {
      // Once closed, the unsynced items of a deleted account would be unreachable.
      await this.checkAccountDeletion().catch(() => {
        // The credentials can come from a single-use link, so the sign-in proceeds.
      });
    }
    const wasAnonymous = this.session.get().status === 'anonymous';
    if (this.prompt.get()?.type === 'accountDeleted') {
      this.resolveDeletedAccount({shouldKeepUnsynced: true});
    }
    await this.session.start(credentials);
    this.account.get().sync.requestSync();
    if (!wasAnonymous) {
      return;
    }
    if (this.countAnonymousItems() > 0) {
      this.offerAnonymousItems();
    } else {
      // A draft in progress follows the user without a question.
      this.moveAnonymousData();
    }
  }

  /** The account's data stays on the phone, closed, until it signs in again. */
  async signOut(): Promise<void> {
    const token = await this.session.getToken();
    this.session.end();
    this.setPrompt(null);
    if (token) {
      const headers = {Authorization: formatBearerHeader(token)};
      logOut({client: this.api, headers}).catch(() => {
        // The token is gone from the phone, and it expires on the server.
      });
    }
  }

  countAnonymousItems(): number {
    return this.openData(ANONYMOUS_ACCOUNT_ID).records.countPendingItems();
  }

  offerAnonymousItems(): void {
    this.setPrompt({type: 'moveItems', itemCount: this.countAnonymousItems()});
  }

  resolveAnonymousItems({shouldMove}: {shouldMove: boolean}): void {
    if (shouldMove && this.session.get().user) {
      this.moveAnonymousData();
    }
    this.setPrompt(null);
  }

  /** Deletes the account on the server, and then its data on this phone. */
  async deleteAccount(): Promise<void> {
    const {id} = this.account.get();
    await deleteAccount({client: this.api});
    this.eraseAccount(id);
  }

  /** An expired session has no token that could get `account_deleted`, so this asks by user ID. */
  async checkAccountDeletion(): Promise<void> {
    const session = this.session.get();
    if (session.status !== 'expired') {
      return;
    }
    const {data} = await getAccountDeletion({
      client: this.api,
      path: {id: session.user.id},
    });
    if (data.isDeleted && this.getSessionAccountId() === session.user.id) {
      this.handleDeletedAccount();
    }
  }

  resolveDeletedAccount({
    shouldKeepUnsynced,
  }: {
    shouldKeepUnsynced: boolean;
  }): void {
    const prompt = this.prompt.get();
    if (prompt?.type !== 'accountDeleted') {
      return;
    }
    const data = this.openData(prompt.accountId);
    if (shouldKeepUnsynced) {
      try {
        moveAccountData(data, this.openData(ANONYMOUS_ACCOUNT_ID));
      } finally {
        this.reopenAccount();
      }
    }
    this.eraseAccount(prompt.accountId);
  }

  private eraseAccount(accountId: string): void {
    eraseAccountData(this.services, accountId);
    if (this.getSessionAccountId() === accountId) {
      this.session.end();
    }
    this.setPrompt(null);
  }

  private moveAnonymousData(): void {
    try {
      moveAccountData(this.openData(ANONYMOUS_ACCOUNT_ID), this.account.get());
    } finally {
      // Whatever was derived from the account reads its storage again.
      this.reopenAccount();
    }
  }

  private handleUnauthorized(code: ReasonCode, token: string | null): void {
    if (!this.session.isCurrentToken(token)) {
      return;
    }
    if (code === 'account_deleted') {
      this.handleDeletedAccount();
    } else if (code === 'unauthorized') {
      this.session.expire();
    }
  }

  /** The session ends last, so that an interruption repeats all of this. */
  private handleDeletedAccount(): void {
    const account = this.account.get();
    eraseSyncedData(account);
    this.setPrompt({
      type: 'accountDeleted',
      accountId: account.id,
      unsyncedCount: account.records.countPendingItems() + countDrafts(account),
    });
    this.session.end();
  }

  private setPrompt(prompt: AccountPrompt | null): void {
    if (prompt) {
      this.deviceStorage.write(PROMPT_KEY, prompt);
    } else {
      this.deviceStorage.remove(PROMPT_KEY);
    }
    this.prompt.set(prompt);
  }

  private reopenAccount(): void {
    this.account.get().close();
    const account = this.openSessionAccount();
    this.account.set(account);
    if (this.isStarted) {
      account.sync.start();
    }
  }

  private getSessionAccountId(): string {
    return this.session.get().user?.id ?? ANONYMOUS_ACCOUNT_ID;
  }

  private openSessionAccount(): Account {
    return openAccount({
      id: this.getSessionAccountId(),
      services: this.services,
      session: this.session,
      createApi: signal => this.createApi(signal),
      getNowMs: this.options.getNowMs,
    });
  }

  private openData(accountId: string) {
    return openAccountData(this.services, accountId);
  }

  private createApi(signal?: AbortSignal): ApiClient {
    return createApiClient({
      baseUrl: this.services.config.apiUrl,
      adapter: this.services.network.httpAdapter,
      getLanguage: () => i18n.language,
      getToken: () => this.session.getToken(),
      onUnauthorized: (code, token) => this.handleUnauthorized(code, token),
      signal,
    });
  }
}
