import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmailField} from '@/components/account/EmailField';
import {PasswordField} from '@/components/account/PasswordField';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ReasonNotice} from '@/components/ReasonNotice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useIsKeyboardOpen} from '@/hooks/useIsKeyboardOpen';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import type {SignInForm} from '../useSignInForm';
import {SignInIntroduction} from './SignInIntroduction';
import {SkipSignInButton} from './SkipSignInButton';

export function CredentialsStep({form}: {form: SignInForm}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isSignUp = form.mode === 'signUp';

  return (
    <ScreenFrame
      title={t('account.signIn.title')}
      footer={
        <>
          <ReasonNotice reasonCode={form.errorCode} onRetry={form.retry} />
          <Button
            label={t(
              isSignUp
                ? 'account.signIn.createAccount'
                : 'account.signIn.signIn',
            )}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
          {!isKeyboardOpen && <SkipSignInButton />}
        </>
      }>
      {!isKeyboardOpen && <SignInIntroduction />}
      <SegmentedControl
        value={form.mode}
        onChange={form.changeMode}
        options={[
          {value: 'signIn', label: t('account.signIn.signIn')},
          {value: 'signUp', label: t('account.signIn.signUp')},
        ]}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={form.focusPassword}
      />
      <PasswordField
        isNew={isSignUp}
        control={form.control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={form.submit}
      />
      {form.shouldSuggestSignUp && (
        <Notice
          message={t('account.signIn.firstTime')}
          action={{
            label: t('account.signIn.switchToSignUp'),
            onPress: () => form.changeMode('signUp'),
          }}
        />
      )}
      <View className="gap-2">
        <AppText variant="secondary" className="text-center">
          {t(
            isSignUp
              ? 'account.signIn.linkHintSignUp'
              : 'account.signIn.linkHint',
          )}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          icon={Mail}
          label={t('account.signIn.requestLink')}
          isLoading={form.isRequestingLink}
          onPress={() => void form.requestLink()}
        />
      </View>
      {isSignUp && (
        <Button
          variant="text"
          label={t('account.signIn.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      )}
    </ScreenFrame>
  );
}
