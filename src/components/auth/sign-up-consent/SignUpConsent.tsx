import type { ProfileFormValues } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { Checkbox } from '../../ui/checkbox/Checkbox';
import { useFieldError } from '../../ui/form/useFieldError';

const LINKED_DOCUMENT_KEYS = ['terms', 'privacy'] as const;

export function SignUpConsent<Values extends ProfileFormValues>({
  form,
}: {
  form: FormikProps<Values>;
}): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const error = useFieldError(form, 'isAdultConfirmed');

  return (
    <View>
      <Checkbox
        label={t('consent.adult')}
        isChecked={form.values.isAdultConfirmed}
        error={error}
        onChange={(isChecked) => form.setFieldValue('isAdultConfirmed', isChecked)}
      />
      <AppText variant="caption" color="muted" style={styles.statement}>
        {t('consent.statement')}
      </AppText>
      <View style={styles.links}>
        {LINKED_DOCUMENT_KEYS.map((documentKey) => (
          <Button
            key={documentKey}
            variant="text"
            label={t(`consent.${documentKey}`)}
            onPress={() => navigation.navigate('Document', { documentKey })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { marginTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
});
