import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {randomUUID} from 'node:crypto';

import {logIn, pullItems, signUp, type Item} from '@/generated';
import {createRuntime, type Runtime} from '@/sync/runtime';

import {createRuntimeServices} from '../../runtimeServices';

const PASSWORD = 'correct horse battery';

/** Stands between a phone and the server. `send` performs the real request. */
export type RequestHandler = (
  config: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const dropRequest: RequestHandler = config =>
  Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));

export const loseResponse: RequestHandler = async (config, send) => {
  await send().catch(() => {});
  return dropRequest(config, send);
};

export const truncateResponse: RequestHandler = async (_config, send) => {
  const response = await send();
  const text: string = response.data;
  return {...response, data: text.slice(0, text.length / 2)};
};

/** The app's runtime on simulated storage and network. It syncs only on request. */
export class Phone {
  readonly device;
  runtime: Runtime;
  clockOffsetMs = 0;

  private readonly services;
  private handleRequest: RequestHandler | undefined;

  constructor(apiUrl: string) {
    const sendOverHttp = axios.getAdapter('http');
    const httpAdapter: AxiosAdapter = config => {
      // Without the signal, a request outlives the phone that sent it.
      const send = () =>
        sendOverHttp({...config, proxy: false, signal: undefined});
      return this.handleRequest?.(config, send) ?? send();
    };
    const {services, device} = createRuntimeServices({apiUrl, httpAdapter});
    this.services = services;
    this.device = device;
    this.runtime = this.launch();
  }

  get account() {
    return this.runtime.account.get();
  }

  get items() {
    return this.account.items;
  }

  /** Kills the process: only what is in storage survives. */
  restart(): void {
    this.account.close();
    this.runtime = this.launch();
  }

  async signUp(): Promise<string> {
    const body = {email: `${randomUUID()}@hotar.example`, password: PASSWORD};
    const {data} = await signUp({client: this.runtime.api, body});
    await this.runtime.signIn(data);
    return body.email;
  }

  async signIn(email: string): Promise<void> {
    const body = {email, password: PASSWORD};
    const {data} = await logIn({client: this.runtime.api, body});
    await this.runtime.signIn(data);
  }

  /** Runs one sync, with its requests passed through `handleRequest`. */
  async sync(handleRequest?: RequestHandler): Promise<void> {
    this.handleRequest = handleRequest;
    await this.account.sync.syncNow();
    this.handleRequest = undefined;
  }

  listNames(): string[] {
    return this.items
      .list()
      .map(({name}) => name)
      .sort();
  }

  listStorageKeys(): string[] {
    const {storage, encryptedStorage} = this.services;
    return [...storage.getAllKeys(), ...encryptedStorage.getAllKeys()];
  }

  /** Reads the account's items from the server, bypassing the store. */
  async fetchServerItems(): Promise<Item[]> {
    const {data} = await pullItems({client: this.runtime.api});
    return data.items;
  }

  private launch(): Runtime {
    return createRuntime(this.services, {
      getNowMs: () => Date.now() + this.clockOffsetMs,
    });
  }
}

export async function createSignedInPhone(apiUrl: string) {
  const phone = new Phone(apiUrl);
  return {phone, email: await phone.signUp()};
}

/** Two phones on one new account, each past its first sync. */
export async function createPhonePair(apiUrl: string): Promise<[Phone, Phone]> {
  const {phone, email} = await createSignedInPhone(apiUrl);
  const otherPhone = new Phone(apiUrl);
  await otherPhone.signIn(email);
  await phone.sync();
  await otherPhone.sync();
  return [phone, otherPhone];
}
