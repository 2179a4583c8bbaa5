import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';
import { Card } from '../card/Card';
import { Divider } from '../divider/Divider';

interface SettingsSectionProps {
  title?: string;
  /** The rows. A divider separates direct children. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title ? (
        <AppText variant="overline" color="muted" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  title: { marginTop: spacing.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
