// React Native's URL class does not parse custom schemes.
const SIGN_IN_LINK_PATTERN = /^hotar:\/\/sign-in\/?\?(?:.*&)?token=([\w-]+)/;

/** Returns the token of `hotar://sign-in?token=…`, or null for any other URL. */
export function parseSignInLink(url: string): string | null {
  return SIGN_IN_LINK_PATTERN.exec(url)?.[1] ?? null;
}
