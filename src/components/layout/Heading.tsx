import type { ReactNode } from 'react';
import { Flex } from '../ui/Flex';
import { Text } from '../ui/Text';

interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Actions, at the right. */
  children?: ReactNode;
}

/** A screen's large heading. It belongs inside the scrolling content. */
export function Heading({ title, subtitle, children }: HeadingProps) {
  return (
    <Flex row gap="sm">
      <Flex grow>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="metadata" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Flex>
      {children}
    </Flex>
  );
}
