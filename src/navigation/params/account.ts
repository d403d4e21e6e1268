export type AccountParams = {
  SignIn: {token?: string} | undefined;
  Settings: undefined;
};
