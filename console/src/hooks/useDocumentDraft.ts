import { documentFormSchema, type DocumentKey, type PublishedDocument } from '@phasecrest/domain';
import { useState } from 'react';

import { useCallable } from './useCallable';
import { useForm, type Form } from './useForm';

interface DocumentDraft {
  form: Form<{ body: string }>;
  hasChanges: boolean;
  /** Someone else has published since the draft started. */
  isOutdated: boolean;
  /** Continues from the latest version, with `body` as the draft. */
  rebaseDraft: (body: string) => void;
  publishDraft: () => Promise<unknown>;
}

/** `published` is null before the first version. `onReview` runs when the operator submits a valid draft. */
export function useDocumentDraft(
  key: DocumentKey,
  published: PublishedDocument | null,
  onReview: () => void,
): DocumentDraft {
  const { body: publishedBody, version: publishedVersion } = published ?? { body: '', version: 0 };
  const [baseVersion, setBaseVersion] = useState(publishedVersion);
  const publishDocument = useCallable('publishDocument', ({ version }) => setBaseVersion(version));
  const form = useForm({
    schema: documentFormSchema,
    initialValues: { body: publishedBody },
    onSubmit: onReview,
  });

  return {
    form,
    hasChanges: form.values.body.trim() !== publishedBody.trim(),
    isOutdated: publishedVersion > baseVersion,
    rebaseDraft: (body) => {
      setBaseVersion(publishedVersion);
      form.resetForm({ values: { body } });
    },
    publishDraft: () =>
      publishDocument({ key, body: form.values.body, expectedVersion: baseVersion }),
  };
}
