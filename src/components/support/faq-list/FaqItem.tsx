import type { FaqEntry } from '@phasecrest/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, iconSizes, spacing } from '../../../styles/tokens';
import { MarkdownView } from '../../documents/markdown-view/MarkdownView';
import { AppText } from '../../ui/app-text/AppText';

export function FaqItem({ entry }: { entry: FaqEntry }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <AppText variant="bodyStrong" style={styles.question}>
          {entry.question}
        </AppText>
        <Chevron size={iconSizes.md} color={colors.textMuted} />
      </Pressable>
      {isExpanded && (
        <View style={styles.answer}>
          <MarkdownView markdown={entry.answer} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  pressed: { backgroundColor: colors.raised },
  question: { flex: 1 },
  answer: { paddingHorizontal: spacing.md, paddingBottom: spacing.xxs },
});
