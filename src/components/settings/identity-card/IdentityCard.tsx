import type { UserProfile } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_HEIGHT, radii, spacing } from '../../../styles/tokens';
import { getCountryName } from '../../auth/country-picker/searchCountries';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { CountryFlag } from '../../ui/country-flag/CountryFlag';
import { IconButton } from '../../ui/icon-button/IconButton';

export function IdentityCard({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initial] = Array.from(profile.alias.toUpperCase());

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" color="accent" allowFontScaling={false}>
          {initial}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="subheading">{profile.alias}</AppText>
        <AppText variant="caption" color="muted">
          {profile.email}
        </AppText>
        <View style={styles.country}>
          <CountryFlag countryCode={profile.country} />
          <AppText variant="caption" color="secondary" style={styles.countryName}>
            {getCountryName(profile.country)}
          </AppText>
        </View>
      </View>
      <IconButton
        icon={Pencil}
        label={t('screens.EditProfile')}
        color="accent"
        size="md"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  details: { flex: 1, gap: spacing.xxs },
  country: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  countryName: { flexShrink: 1 },
});
