import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { FaqList } from '../components/support/faq-list/FaqList';
import { TicketList } from '../components/support/ticket-list/TicketList';
import { Button } from '../components/ui/button/Button';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SegmentedControl } from '../components/ui/segmented-control/SegmentedControl';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { usePublishedDocument } from '../hooks/documents/usePublishedDocument';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

const SECTIONS = ['faq', 'tickets'] as const;
const FAQ_SKELETON_HEIGHTS = [76, 210, 210];

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation('support');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('faq');
  const faq = usePublishedDocument('faq');

  function openTicketForm(): void {
    navigation.navigate('NewTicket');
    // The trader returns to the list that holds the new ticket.
    setSection('tickets');
  }

  return (
    <ScreenContainer
      isScrollable={section === 'faq'}
      banner={
        <>
          <ConnectionBanner updatedAt={section === 'faq' ? faq.data?.receivedAt : undefined} />
          <View style={styles.sections}>
            <SegmentedControl
              label={t('sections.label')}
              options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
          </View>
        </>
      }
      footer={<Button icon={SquarePen} label={t('tickets.create')} onPress={openTicketForm} />}
    >
      {section === 'faq' ? (
        <ResourceView resource={faq} skeleton={<SkeletonCards heights={FAQ_SKELETON_HEIGHTS} />}>
          {({ value }) => <FaqList markdown={value.body} />}
        </ResourceView>
      ) : (
        <TicketList />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
