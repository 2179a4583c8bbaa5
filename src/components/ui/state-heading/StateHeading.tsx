import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';
import { IconDisc } from '../icon-disc/IconDisc';

export interface StateHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
}

export function StateHeading({ icon, tone, title, message }: StateHeadingProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size="large" />
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 320 },
});
