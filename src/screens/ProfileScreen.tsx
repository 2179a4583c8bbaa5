import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError } from '../components/connection/action-error/ActionError';
import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { IdentityCard } from '../components/settings/identity-card/IdentityCard';
import { Preferences } from '../components/settings/preferences/Preferences';
import { DocumentLinks, ScreenLinks } from '../components/settings/profile-links/ProfileLinks';
import { AppText } from '../components/ui/app-text/AppText';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SettingsRow } from '../components/ui/settings/SettingsRow';
import { SettingsSection } from '../components/ui/settings/SettingsSection';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useProfile } from '../hooks/useProfile';
import { useSignOut } from '../hooks/useSignOut';

const SKELETON_HEIGHTS = [98];

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const navigation = useNavigation();
  const profileResource = useProfile();
  const signOut = useSignOut();

  return (
    <ScreenContainer banner={<ConnectionBanner />}>
      <ResourceView
        resource={profileResource}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {(profile) => <IdentityCard profile={profile} />}
      </ResourceView>
      <ScreenLinks />
      {profileResource.data && <Preferences profile={profileResource.data} />}
      <DocumentLinks />
      <SettingsSection title={t('accountSection')}>
        <SettingsRow
          icon={LogOut}
          title={t('auth:signOut')}
          control={false}
          onPress={signOut.execute}
        />
        <SettingsRow
          icon={UserX}
          title={t('common:screens.DeleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
      <ActionError action={signOut} />
      <AppText variant="caption" color="muted" align="center">
        {t('appVersion', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScreenContainer>
  );
}
