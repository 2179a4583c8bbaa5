import { Search } from 'lucide-react';
import { useState, type FormEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './FormField.module.css';
import { Button } from '../button/Button';

/** The length of the longest e-mail address. */
const MAX_SEARCH_LENGTH = 254;

interface SearchFieldProps {
  label: string;
  /** The submitted text. The field follows it, as after the browser's Back button. */
  value: string | undefined;
  onSearch: (text: string) => void;
}

export function SearchField({ label, value = '', onSearch }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState({ baseValue: value, text: value });
  if (draft.baseValue !== value) setDraft({ baseValue: value, text: value });

  function handleChange(text: string): void {
    setDraft({ baseValue: value, text });
    if (text === '' && value !== '') onSearch('');
  }

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    onSearch(draft.text.trim());
  }

  return (
    <form role="search" className={styles.search} onSubmit={handleSubmit}>
      <input
        type="search"
        className={styles.input}
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        value={draft.text}
        onChange={(event) => handleChange(event.target.value)}
      />
      <Button type="submit" variant="secondary" icon={Search} label={t('search')} />
    </form>
  );
}
