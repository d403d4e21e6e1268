import {ChangeEmailScreen} from '@/screens/ChangeEmailScreen';
import {ConfirmEmailScreen} from '@/screens/ConfirmEmailScreen';
import {DataCreditsScreen} from '@/screens/DataCreditsScreen';
import {DisplayNameScreen} from '@/screens/DisplayNameScreen';
import {HowItWorksScreen} from '@/screens/HowItWorksScreen';
import {PrivacyScreen} from '@/screens/PrivacyScreen';
import {SetPasswordScreen} from '@/screens/SetPasswordScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {SignInScreen} from '@/screens/SignInScreen';

import type {ScreenDefinition} from '../screenDefinition';

export const accountScreens: ScreenDefinition[] = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'ConfirmEmail', component: ConfirmEmailScreen},
  {name: 'Settings', component: SettingsScreen},
  {name: 'ChangeEmail', component: ChangeEmailScreen},
  {name: 'DisplayName', component: DisplayNameScreen},
  {name: 'SetPassword', component: SetPasswordScreen},
  {name: 'HowItWorks', component: HowItWorksScreen},
  {name: 'Privacy', component: PrivacyScreen},
  {name: 'DataCredits', component: DataCreditsScreen},
];
