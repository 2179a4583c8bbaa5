import { DOCUMENT_KEYS } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';

import { DocumentEditor } from '../components/document/document-editor/DocumentEditor';
import { PAGE_SKELETON_HEIGHT } from '../components/shell/detail-view/DetailView';
import { NotFound } from '../components/shell/not-found/NotFound';
import { QueryView } from '../components/ui/query-view/QueryView';
import { useEditedDocument } from '../hooks/useDocument';

export function DocumentPage(): ReactElement {
  const { documentKey: requestedKey = 'rules' } = useParams();
  const documentQuery = useEditedDocument('documents', requestedKey);
  const documentKey = DOCUMENT_KEYS.find((key) => key === requestedKey);
  if (documentKey === undefined) return <NotFound section="documents" />;

  return (
    <QueryView query={documentQuery} skeletonHeight={PAGE_SKELETON_HEIGHT}>
      {(published) => (
        <DocumentEditor key={documentKey} documentKey={documentKey} published={published} />
      )}
    </QueryView>
  );
}
