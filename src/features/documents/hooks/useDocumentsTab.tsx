import { isOfficeUser, type Attachment, type Project } from '@kosmark/domain';
import { partition } from 'es-toolkit/array';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiList, useCurrentUser } from '../../../shared/hooks';
import { EmptyState, ListPlaceholder, Overline, type TabContent } from '../../../shared/ui';
import { useCanContribute } from '../../projects';
import { AddDocumentButton } from '../components/AddDocumentButton';
import { DocumentRow } from '../components/DocumentRow';
import { RemoveDocumentButton } from '../components/RemoveDocumentButton';
import { createDocumentsQuery } from '../infrastructure/documentsApi';

export function useDocumentsTab(project: Project): TabContent {
  const user = useCurrentUser();
  const documents = useApiList(createDocumentsQuery(project.id));
  const [projectDocuments, updateDocuments] = partition(
    documents.items,
    document => document.updateId === null,
  );
  const canContribute = useCanContribute(project);

  function renderSection(title: string, items: Attachment[], canRemove: boolean): ReactElement[] {
    const header = (
      <View key={title} className="pb-3 pt-2">
        <Overline text={`${title} · ${items.length}`} />
      </View>
    );
    const rows = items.map(document => (
      <View key={document.id} className="pb-3">
        <DocumentRow
          document={document}
          action={
            canRemove ? (
              <RemoveDocumentButton projectId={project.id} document={document} />
            ) : undefined
          }
        />
      </View>
    ));
    return rows.length > 0 ? [header, ...rows] : [];
  }

  const rows = [
    ...renderSection('Project documents', projectDocuments, canContribute && isOfficeUser(user)),
    ...renderSection('From progress updates', updateDocuments, false),
  ];
  const placeholder = (
    <ListPlaceholder
      key="documents-placeholder"
      list={documents}
      subject="the documents"
      emptyState={
        <EmptyState
          icon={FileText}
          title="No documents yet"
          message="Sanction orders, drawings and the PDFs of progress updates appear here."
        />
      }
    />
  );

  return {
    rows: rows.length > 0 ? rows : [placeholder],
    footer: canContribute ? <AddDocumentButton projectId={project.id} /> : null,
  };
}
