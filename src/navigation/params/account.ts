export type AccountParams = {
  /** `token` is that of a sign-in link. */
  SignIn: {token?: string} | undefined;
  ConfirmEmail: {token: string};
  Settings: undefined;
  ChangeEmail: undefined;
  DisplayName: undefined;
  SetPassword: undefined;
  HowItWorks: undefined;
  Privacy: undefined;
  DataCredits: undefined;
};
