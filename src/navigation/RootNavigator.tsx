import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HEADER_OPTIONS } from './navigationTheme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { AccountDetailScreen } from '../screens/AccountDetailScreen';
import { AnalysisScreen } from '../screens/AnalysisScreen';
import { BreachReportScreen } from '../screens/BreachReportScreen';
import { CheckoutScreen } from '../screens/CheckoutScreen';
import { CredentialsScreen } from '../screens/CredentialsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DocumentScreen } from '../screens/DocumentScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { JourneyScreen } from '../screens/JourneyScreen';
import { NewTicketScreen } from '../screens/NewTicketScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { OrderHistoryScreen } from '../screens/OrderHistoryScreen';
import { PayoutDetailScreen } from '../screens/PayoutDetailScreen';
import { PayoutMethodFormScreen } from '../screens/PayoutMethodFormScreen';
import { PayoutMethodsScreen } from '../screens/PayoutMethodsScreen';
import { RequestPayoutScreen } from '../screens/RequestPayoutScreen';
import { RequestSignInLinkScreen } from '../screens/RequestSignInLinkScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { ResumeSignUpScreen } from '../screens/ResumeSignUpScreen';
import { RiskPlannerScreen } from '../screens/RiskPlannerScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { TicketScreen } from '../screens/TicketScreen';
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen';
import type { SessionStatus } from '../stores/sessionStore';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ status }: { status: SessionStatus }): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'screens' });

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        ...HEADER_OPTIONS,
        headerBackButtonDisplayMode: 'minimal',
        title: t(route.name),
      })}
    >
      {status === 'signed_in' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
          <Stack.Screen name="Credentials" component={CredentialsScreen} />
          <Stack.Screen name="Analysis" component={AnalysisScreen} />
          <Stack.Screen name="Journey" component={JourneyScreen} />
          <Stack.Screen name="BreachReport" component={BreachReportScreen} />
          <Stack.Screen name="RiskPlanner" component={RiskPlannerScreen} />
          <Stack.Screen name="RequestPayout" component={RequestPayoutScreen} />
          <Stack.Screen name="PayoutDetail" component={PayoutDetailScreen} />
          <Stack.Screen name="PayoutMethods" component={PayoutMethodsScreen} />
          <Stack.Screen name="PayoutMethodForm" component={PayoutMethodFormScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Support" component={SupportScreen} />
          <Stack.Screen name="NewTicket" component={NewTicketScreen} />
          <Stack.Screen name="Ticket" component={TicketScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
        </Stack.Group>
      )}
      {status === 'signed_out' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="RequestSignInLink" component={RequestSignInLinkScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {status === 'profile_missing' && (
        <Stack.Screen name="ResumeSignUp" component={ResumeSignUpScreen} />
      )}
      {status === 'email_unverified' && (
        <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      )}
      {status !== 'signed_out' && (
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      )}
      <Stack.Screen name="Document" component={DocumentScreen} />
    </Stack.Navigator>
  );
}
