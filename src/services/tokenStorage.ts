/** The session token, in the Keychain or under a Keystore key. */
export interface TokenStorage {
  /** Resolves to `null` when the token is absent or cannot be decrypted. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  /** Also resolves when no token is stored. */
  removeToken(): Promise<void>;
}
