import { maskDestination, type PayoutMethod } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Button } from '../../ui/button/Button';
import { FieldLayout } from '../../ui/field-layout/FieldLayout';
import { OptionCard } from '../../ui/option-card/OptionCard';
import { AddMethodButton } from '../add-method-button/AddMethodButton';
import { METHOD_ICONS } from '../methodIcons';

/** A longer list would push the split preview far below the amount. */
const COLLAPSED_METHOD_COUNT = 3;

interface MethodOptionsProps {
  methods: PayoutMethod[];
  selectedMethodId: string | undefined;
  onSelect: (methodId: string) => void;
}

export function MethodOptions({
  methods,
  selectedMethodId,
  onSelect,
}: MethodOptionsProps): ReactElement {
  const { t } = useTranslation('payout');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMethods = isExpanded ? methods : methods.slice(0, COLLAPSED_METHOD_COUNT);
  const hasMethods = methods.length > 0;

  return (
    <FieldLayout label={t('destination.sendTo')}>
      {hasMethods && (
        <View role="radiogroup" aria-label={t('destination.sendTo')} style={styles.options}>
          {visibleMethods.map((method) => (
            <OptionCard
              key={method.id}
              icon={METHOD_ICONS[method.kind]}
              title={method.label}
              description={maskDestination(method)}
              descriptionVariant="monoCaption"
              isSelected={method.id === selectedMethodId}
              onPress={() => onSelect(method.id)}
            />
          ))}
        </View>
      )}
      {visibleMethods.length < methods.length ? (
        <Button
          variant="text"
          label={t('request.showAllMethods', { count: methods.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <AddMethodButton methodCount={methods.length} variant={hasMethods ? 'text' : 'secondary'} />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
});
