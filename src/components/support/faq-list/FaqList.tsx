import { parseFaq, searchFaqEntries } from '@phasecrest/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FaqItem } from './FaqItem';
import { MarkdownView } from '../../documents/markdown-view/MarkdownView';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { SettingsSection } from '../../ui/settings/SettingsSection';
import { TextField } from '../../ui/text-field/TextField';

export function FaqList({ markdown }: { markdown: string }): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'faq' });
  const [searchText, setSearchText] = useState('');
  const { introduction, entries } = useMemo(() => parseFaq(markdown), [markdown]);
  const matchingEntries = searchFaqEntries(entries, searchText);
  const topics = [...new Set(matchingEntries.map(({ topic }) => topic))];

  return (
    <>
      {introduction !== '' && <MarkdownView markdown={introduction} />}
      <TextField
        label={t('search')}
        placeholder={t('searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCapitalize="none"
      />
      {topics.map((topic) => (
        <SettingsSection key={topic} title={topic ?? undefined}>
          {matchingEntries
            .filter((entry) => entry.topic === topic)
            .map((entry) => (
              <FaqItem key={entry.question} entry={entry} />
            ))}
        </SettingsSection>
      ))}
      {matchingEntries.length === 0 && searchText !== '' && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('noResults.title')}
          message={t('noResults.message')}
        />
      )}
    </>
  );
}
