import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { Flex } from '../ui/Flex';
import { Heading } from './Heading';

/** A heading with a labelled action, which moves below it once enlarged text needs the width. */
export function ActionHeading({ children, ...heading }: ComponentProps<typeof Heading>) {
  const { fontScale } = useWindowDimensions();
  if (fontScale <= 1) return <Heading {...heading}>{children}</Heading>;
  return (
    <Flex gap="sm">
      <Heading {...heading} />
      <Flex row>{children}</Flex>
    </Flex>
  );
}
