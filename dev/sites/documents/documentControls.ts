import type { DocumentKind } from '../../../domain/document';
import { resolveUrl } from '../sitePaths';
import { getRecordById, type SiteState } from '../SiteState';
import { getFilePath, getLinkPath } from './documentRoutes';
import type { DocumentDelivery, SiteDocument } from './generateDocuments';

export interface DocumentTruth extends DocumentDelivery {
  id: string;
  title: string;
  kind: DocumentKind;
  /** The URL on the index page: the detail page of a wrapped document, otherwise `fileUrl`. */
  linkUrl: string;
  fileUrl: string;
  isListed: boolean;
  amendmentCount: number;
  uploadCount: number;
}

function getDocumentTruth(site: SiteState, document: SiteDocument): DocumentTruth {
  const { id, title, kind, format, variant, isWrapped, isListed, amendmentCount, uploadCount } = document;
  const linkUrl = resolveUrl(site, getLinkPath(site, document));
  const fileUrl = resolveUrl(site, getFilePath(site, document));
  return {
    id,
    title,
    kind,
    format,
    variant,
    isWrapped,
    isListed,
    amendmentCount,
    uploadCount,
    linkUrl,
    fileUrl,
  };
}

export function createDocumentControls(site: SiteState) {
  function updateDocument(id: string, changes: Partial<SiteDocument>): DocumentTruth {
    return getDocumentTruth(site, Object.assign(getRecordById(site.documents, id), changes));
  }

  return {
    listDocuments: () => site.documents.map((document) => getDocumentTruth(site, document)),

    /** Changes the text and keeps the URL. */
    amendDocument(id: string): DocumentTruth {
      return updateDocument(id, { amendmentCount: getRecordById(site.documents, id).amendmentCount + 1 });
    },

    /** Keeps the text. With `changesUrl`, the previous URL answers 404. */
    reuploadDocument(id: string, { changesBytes = true, changesUrl = false } = {}): DocumentTruth {
      const { uploadCount, urlChangeCount } = getRecordById(site.documents, id);
      return updateDocument(id, {
        uploadCount: uploadCount + Number(changesBytes),
        urlChangeCount: urlChangeCount + Number(changesUrl),
      });
    },

    /** Removes the link from the index page. The file stays on the server. */
    unlistDocument: (id: string) => updateDocument(id, { isListed: false }),

    configureDocument: (id: string, delivery: Partial<DocumentDelivery>) => updateDocument(id, delivery),
  };
}
