import type { DocumentKey } from '@phasecrest/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Button } from '../../ui/button/Button';
import { Checkbox } from '../../ui/checkbox/Checkbox';

const DOCUMENT_KEYS = ['rules', 'terms'] as const;

interface TermsAgreementProps {
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
  onOpenDocument: (documentKey: DocumentKey) => void;
}

export function TermsAgreement({
  isAccepted,
  onChange,
  onOpenDocument,
}: TermsAgreementProps): ReactElement {
  const { t } = useTranslation('checkout');

  return (
    <View>
      <Checkbox label={t('terms.accept')} isChecked={isAccepted} onChange={onChange} />
      <View style={styles.links}>
        {DOCUMENT_KEYS.map((documentKey) => (
          <Button
            key={documentKey}
            variant="text"
            icon={FileText}
            label={t(`terms.${documentKey}`)}
            onPress={() => onOpenDocument(documentKey)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
});
