import { NavigationContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { ServicesContext } from '../../context/ServicesContext';
import { subscribeToAccounts } from '../../services/accounts/accountSubscriptions';
import { clearAccounts } from '../../stores/accountsStore';
import { useClockStore } from '../../stores/clockStore';
import { useSessionStore } from '../../stores/sessionStore';
import { HomeScreen } from '../HomeScreen';

jest.mock('../../services/accounts/accountSubscriptions', () => ({
  subscribeToAccounts: jest.fn(() => jest.fn()),
}));
// The bell has its own subscription and tests.
jest.mock('../../components/notifications/notification-bell/NotificationBell', () => ({
  NotificationBell: () => null,
}));

const getObserver = () => jest.mocked(subscribeToAccounts).mock.lastCall[2];

/** Renders Home with its real hooks and stores. The test supplies the Firestore listener's events. */
export function renderHome() {
  clearAccounts();
  useClockStore.setState({ offsetMs: 0 });
  onlineManager.setOnline(true);
  useSessionStore.setState({ user: { id: 'user-1' } });
  const navigation = { navigate: jest.fn(), isFocused: () => true, addListener: () => jest.fn() };

  render(
    <ServicesContext value={{}}>
      <NavigationContext value={navigation}>
        <HomeScreen />
      </NavigationContext>
    </ServicesContext>,
  );

  return {
    navigate: navigation.navigate,
    emitAccounts: (accounts, heartbeats = []) =>
      act(() => getObserver().onData([accounts, heartbeats])),
    emitError: (error) => act(() => getObserver().onError(error)),
  };
}
