// React Native's URL class does not parse custom schemes.
const LINK_PATTERN =
  /^hotar:\/\/(sign-in|confirm-email)\/?\?(?:.*&)?token=([\w-]+)/;

export interface AppLink {
  routeName: 'SignIn' | 'ConfirmEmail';
  token: string;
}

/** Reads the link that a mail's landing page opens; null for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const [, path, token] = LINK_PATTERN.exec(url) ?? [];
  if (!token) {
    return null;
  }
  return {routeName: path === 'sign-in' ? 'SignIn' : 'ConfirmEmail', token};
}
