import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReferencedDocument } from '../../../hooks/useDocument';
import { Skeleton } from '../../ui/skeleton/Skeleton';
import { Text } from '../../ui/text/Text';

/** The alias above the e-mail address, since aliases are not unique. */
export function TraderName({ userId }: { userId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { data: trader, isPending } = useReferencedDocument('users', userId);
  if (isPending) return <Skeleton height={39} />;
  if (!trader)
    return <Text variant="secondary">{t(trader === null ? 'trader.deleted' : 'loadFailed')}</Text>;
  return (
    <>
      <bdi>{trader.alias}</bdi>
      <Text variant="caption">{trader.email}</Text>
    </>
  );
}
