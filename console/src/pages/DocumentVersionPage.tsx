import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';

import { VersionDetail } from '../components/document/version-detail/VersionDetail';
import { PAGE_SKELETON_HEIGHT } from '../components/shell/detail-view/DetailView';
import { NotFound } from '../components/shell/not-found/NotFound';
import { QueryView } from '../components/ui/query-view/QueryView';
import { useDocumentVersion } from '../hooks/useDocumentVersion';

export function DocumentVersionPage(): ReactElement {
  const { documentKey = '', version } = useParams();
  const versionQuery = useDocumentVersion(documentKey, Number(version));
  return (
    <QueryView query={versionQuery} skeletonHeight={PAGE_SKELETON_HEIGHT}>
      {(documentVersion) =>
        documentVersion ? (
          <VersionDetail key={version} documentVersion={documentVersion} />
        ) : (
          <NotFound section="documents" />
        )
      }
    </QueryView>
  );
}
