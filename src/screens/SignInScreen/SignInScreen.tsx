import type {ScreenProps} from '@/navigation/routeParams';

import {CredentialsStep} from './components/CredentialsStep';
import {LinkRedemptionStep} from './components/LinkRedemptionStep';
import {LinkSentStep} from './components/LinkSentStep';
import {useSignInCompletion} from './useSignInCompletion';
import {useSignInForm} from './useSignInForm';

export function SignInScreen({navigation, route}: ScreenProps<'SignIn'>) {
  const completeSignIn = useSignInCompletion();
  const form = useSignInForm(completeSignIn);
  const token = route.params?.token;

  if (token) {
    return (
      <LinkRedemptionStep
        key={token}
        token={token}
        onCredentials={completeSignIn}
        onShowForm={() => {
          form.closeLinkSentStep();
          navigation.setParams({token: undefined});
        }}
      />
    );
  }
  return form.linkEmail ? (
    <LinkSentStep email={form.linkEmail} form={form} />
  ) : (
    <CredentialsStep form={form} />
  );
}
