import type { DocumentKey, Phase } from '@phasecrest/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Leaderboard: undefined;
  Payouts: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  RequestSignInLink: { email: string };
  ResetPassword: { email: string };
  ResumeSignUp: undefined;
  VerifyEmail: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Checkout: { productId?: string } | undefined;
  AccountDetail: { accountId: string };
  Credentials: { accountId: string };
  Journey: { accountId: string };
  RiskPlanner: { accountId: string };
  Analysis: { accountId: string; phase?: Phase };
  BreachReport: { accountId: string; breachId?: string };
  RequestPayout: { accountId: string };
  PayoutDetail: { payoutId: string };
  PayoutMethods: undefined;
  PayoutMethodForm: { methodId?: string } | undefined;
  Notifications: undefined;
  Support: undefined;
  NewTicket: undefined;
  Ticket: { ticketId: string };
  EditProfile: undefined;
  OrderHistory: undefined;
  DeleteAccount: undefined;

  Document: { documentKey: DocumentKey };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
