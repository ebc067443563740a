import type { ConsentDocument } from '@daymark/contracts';
import type { ReactElement } from 'react';
import { Stack, Text } from '../../ui';
import { ApprovalNote } from './approval-note';
import { Paragraphs } from './paragraphs';

/** The whole text of `document`, for the children of a `Screen` or a `Sheet`. */
export function ConsentDocumentText({ document }: { document: ConsentDocument }): ReactElement {
  return (
    <Stack gap="xxl">
      <ApprovalNote document={document} />
      {document.sections.map(({ id, title, summary, body }) => (
        <Stack key={id} gap="sm">
          <Text variant="title3">{title}</Text>
          <Paragraphs paragraphs={[...summary, ...body]} />
        </Stack>
      ))}
      <Stack gap="sm">
        <Text variant="title3">Your agreement</Text>
        <Text>{document.agreement}</Text>
      </Stack>
    </Stack>
  );
}
