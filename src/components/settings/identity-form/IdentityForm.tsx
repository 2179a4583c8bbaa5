import { profileFormSchema, type UserProfile } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveIdentity } from '../../../hooks/settings/profileActions';
import { showToast } from '../../../stores/toastStore';
import { ProfileFields } from '../../auth/profile-fields/ProfileFields';
import { ActionError } from '../../connection/action-error/ActionError';
import { Button } from '../../ui/button/Button';
import { DiscardGuard } from '../../ui/form/DiscardGuard';
import { useZodForm } from '../../ui/form/useZodForm';

const identityFormSchema = profileFormSchema.pick({ alias: true, country: true });

export function IdentityForm({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'editProfile' });
  const navigation = useNavigation();
  const saveIdentity = useSaveIdentity(() => {
    showToast({ message: t('saved') });
    if (navigation.isFocused()) navigation.goBack();
  });
  const form = useZodForm({
    schema: identityFormSchema,
    initialValues: { alias: profile.alias, country: profile.country },
    onSubmit: saveIdentity.execute,
  });

  return (
    <>
      <ProfileFields form={form} />
      <ActionError action={saveIdentity} />
      <Button label={t('submit')} isLoading={saveIdentity.isPending} onPress={form.submitForm} />
      <DiscardGuard hasUnsavedChanges={form.dirty && !form.isSubmitting} />
    </>
  );
}
