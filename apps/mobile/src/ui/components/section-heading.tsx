import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../theme/tokens';
import { Row } from './stack';
import { Text } from './text';

type SectionHeadingProps = {
  title: string;
  /** The small gray style, for groups of settings. */
  isSubtle?: boolean;
  action?: ReactNode;
};

export function SectionHeading({ title, isSubtle, action }: SectionHeadingProps): ReactElement {
  return (
    <Row justify="space-between" isWrapping gap="xs" style={{ marginTop: isSubtle ? SPACING.sm : SPACING.md }}>
      <Text
        role="heading"
        variant={isSubtle ? 'captionStrong' : 'headline'}
        color={isSubtle ? 'textSecondary' : 'text'}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}
