import type { TicketReply } from '@phasecrest/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatShortDateTime } from '../../../formatting/dates';
import { colors, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

export function MessageBubble({
  from,
  text,
  at,
  children,
}: PropsWithChildren<Omit<TicketReply, 'id'>>): ReactElement {
  const { t } = useTranslation('support');
  return (
    <View style={[styles.bubble, styles[from]]}>
      <AppText variant="label" color="muted">
        {t('thread.byline', { author: t(`author.${from}`), time: formatShortDateTime(at) })}
      </AppText>
      <AppText selectable>{text}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: spacing.xs, maxWidth: '88%', padding: spacing.sm, borderRadius: radii.lg },
  trader: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.xs,
    backgroundColor: colors.accentTint,
  },
  operator: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.xs,
    backgroundColor: colors.raised,
  },
});
