import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { MarkdownView } from '../components/documents/markdown-view/MarkdownView';
import { AppText } from '../components/ui/app-text/AppText';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { formatDate } from '../formatting/dates';
import { usePublishedDocument } from '../hooks/documents/usePublishedDocument';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [16, 66, 24, 154, 24, 110];

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'documents' });
  const { documentKey } = route.params;
  const publishedDocument = usePublishedDocument(documentKey);

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(`titles.${documentKey}`) });
  }, [documentKey, navigation, t]);

  return (
    <ScreenContainer banner={<ConnectionBanner updatedAt={publishedDocument.data?.receivedAt} />}>
      <ResourceView
        resource={publishedDocument}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {({ value: { body, version, updatedAt } }) => (
          <>
            <AppText variant="caption" color="muted">
              {t('version', { version, date: formatDate(updatedAt) })}
            </AppText>
            <MarkdownView markdown={body} />
          </>
        )}
      </ResourceView>
    </ScreenContainer>
  );
}
