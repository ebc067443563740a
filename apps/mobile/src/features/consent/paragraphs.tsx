import type { ReactElement } from 'react';
import { Stack, Text } from '../../ui';

export function Paragraphs({ paragraphs }: { paragraphs: string[] }): ReactElement {
  return (
    <Stack>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Stack>
  );
}
