import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../ui/settings/SettingsRow';
import { SettingsSection } from '../../ui/settings/SettingsSection';

const SCREEN_LINKS = [
  { screenName: 'OrderHistory', icon: ReceiptText },
  { screenName: 'PayoutMethods', icon: Landmark },
  { screenName: 'Support', icon: LifeBuoy },
] as const;

const DOCUMENT_LINKS = [
  { documentKey: 'rules', icon: BookOpen },
  { documentKey: 'terms', icon: FileText },
  { documentKey: 'privacy', icon: Lock },
] as const;

export function ScreenLinks(): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'screens' });
  const navigation = useNavigation();
  return (
    <SettingsSection>
      {SCREEN_LINKS.map(({ screenName, icon }) => (
        <SettingsRow
          key={screenName}
          icon={icon}
          title={t(screenName)}
          onPress={() => navigation.navigate(screenName)}
        />
      ))}
    </SettingsSection>
  );
}

export function DocumentLinks(): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'documents' });
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('section')}>
      {DOCUMENT_LINKS.map(({ documentKey, icon }) => (
        <SettingsRow
          key={documentKey}
          icon={icon}
          title={t(`titles.${documentKey}`)}
          onPress={() => navigation.navigate('Document', { documentKey })}
        />
      ))}
    </SettingsSection>
  );
}
