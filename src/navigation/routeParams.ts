import type {ExpertFields, LatLon, ReportReason} from '@hotar/core';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {Expert, PublicParcel, TownHallEntry} from '@/generated';

/** Continues a draft or edits an item. With neither ID, a new measurement starts. */
export type DraftParams = {draftId?: string; itemId?: string};

interface DeliveryFormParams {
  itemId: string;
  /** A refused outbox entry, whose values the form starts with. */
  replacedEntryId?: string;
}

export type DirectionsTarget =
  | {type: 'item'; itemId: string}
  | {type: 'publicParcel'; parcelId: string; name: string; vertices: LatLon[]}
  | {type: 'coordinate'; lat: number; lon: number}
  | {type: 'list'; listId: string};

export type RouteParams = {
  Intro: undefined;
  Map: undefined;

  MeasurePoint: DraftParams | undefined;
  MeasureParcel: DraftParams | undefined;
  ItemForm: {draftId: string} | {itemId: string};

  MyItems: undefined;
  ItemDetail: {itemId: string; showPublishInvitation?: boolean};
  Share: DeliveryFormParams;
  /** `isForPrinting` offers the PDF even when the town hall has an address. */
  Submit: DeliveryFormParams & {isForPrinting?: boolean};
  Delivery: {itemId: string; deliveryId: string};

  Find: undefined;
  /** `listId` opens a stored list; `text` starts a new one. */
  CoordinateList: {listId?: string; text?: string} | undefined;
  Directions: {target: DirectionsTarget};

  Experts: undefined;
  ExpertDetail: {expert: Expert};
  Report: {parcel: PublicParcel; reason?: ReportReason};
  Moderation: undefined;
  ModerationCase: {itemId: string};
  /** Without `expertId`, it adds an expert. */
  ExpertEditor: {expertId?: string; initialFields: Partial<ExpertFields>};
  TownHallEditor: {townHall: TownHallEntry};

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

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export type StackNavigation = NativeStackNavigationProp<RouteParams>;
