import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button/Button';
import { ButtonRow } from '../../ui/button/ButtonRow';

const LINKS = [
  { routeName: 'Credentials', icon: KeyRound },
  { routeName: 'Analysis', icon: ChartColumn },
  { routeName: 'Journey', icon: Route },
] as const;

export function AccountLinks({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'screens' });
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {LINKS.map(({ routeName, icon }) => (
        <Button
          key={routeName}
          isCompact
          variant="secondary"
          icon={icon}
          label={t(routeName)}
          onPress={() => navigation.navigate(routeName, { accountId })}
        />
      ))}
    </ButtonRow>
  );
}
