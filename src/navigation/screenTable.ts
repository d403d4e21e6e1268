import type {ComponentType} from 'react';

import {ChangeEmailScreen} from '@/screens/ChangeEmailScreen';
import {ConfirmEmailScreen} from '@/screens/ConfirmEmailScreen';
import {CoordinateListScreen} from '@/screens/CoordinateListScreen';
import {DataCreditsScreen} from '@/screens/DataCreditsScreen';
import {DeliveryScreen} from '@/screens/DeliveryScreen';
import {DirectionsScreen} from '@/screens/DirectionsScreen';
import {DisplayNameScreen} from '@/screens/DisplayNameScreen';
import {ExpertDetailScreen} from '@/screens/ExpertDetailScreen';
import {ExpertEditorScreen} from '@/screens/ExpertEditorScreen';
import {ExpertsScreen} from '@/screens/ExpertsScreen';
import {FindScreen} from '@/screens/FindScreen';
import {HowItWorksScreen} from '@/screens/HowItWorksScreen';
import {IntroScreen} from '@/screens/IntroScreen';
import {ItemDetailScreen} from '@/screens/ItemDetailScreen';
import {ItemFormScreen} from '@/screens/ItemFormScreen';
import {MapScreen} from '@/screens/MapScreen';
import {MeasureParcelScreen} from '@/screens/MeasureParcelScreen';
import {MeasurePointScreen} from '@/screens/MeasurePointScreen';
import {ModerationCaseScreen} from '@/screens/ModerationCaseScreen';
import {ModerationScreen} from '@/screens/ModerationScreen';
import {MyItemsScreen} from '@/screens/MyItemsScreen';
import {PrivacyScreen} from '@/screens/PrivacyScreen';
import {ReportScreen} from '@/screens/ReportScreen';
import {SetPasswordScreen} from '@/screens/SetPasswordScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {ShareScreen} from '@/screens/ShareScreen';
import {SignInScreen} from '@/screens/SignInScreen';
import {SubmitScreen} from '@/screens/SubmitScreen';
import {TownHallEditorScreen} from '@/screens/TownHallEditorScreen';

import type {RouteName, ScreenProps} from './routeParams';

export const SCREENS: {[Name in RouteName]: ComponentType<ScreenProps<Name>>} =
  {
    Map: MapScreen,
    Intro: IntroScreen,

    MeasurePoint: MeasurePointScreen,
    MeasureParcel: MeasureParcelScreen,
    ItemForm: ItemFormScreen,

    MyItems: MyItemsScreen,
    ItemDetail: ItemDetailScreen,
    Share: ShareScreen,
    Submit: SubmitScreen,
    Delivery: DeliveryScreen,

    Find: FindScreen,
    CoordinateList: CoordinateListScreen,
    Directions: DirectionsScreen,

    Experts: ExpertsScreen,
    ExpertDetail: ExpertDetailScreen,
    Report: ReportScreen,
    Moderation: ModerationScreen,
    ModerationCase: ModerationCaseScreen,
    ExpertEditor: ExpertEditorScreen,
    TownHallEditor: TownHallEditorScreen,

    SignIn: SignInScreen,
    ConfirmEmail: ConfirmEmailScreen,
    Settings: SettingsScreen,
    ChangeEmail: ChangeEmailScreen,
    DisplayName: DisplayNameScreen,
    SetPassword: SetPasswordScreen,
    HowItWorks: HowItWorksScreen,
    Privacy: PrivacyScreen,
    DataCredits: DataCreditsScreen,
  };
