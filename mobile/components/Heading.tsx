import type { ComponentProps } from 'react';
import { Text } from './Text';

interface HeadingProps extends ComponentProps<typeof Text> {
  /** A screen's title is level 1, and its sections are level 2. */
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, variant = 'heading', ...rest }: HeadingProps) {
  return <Text role="heading" aria-level={level} variant={variant} {...rest} />;
}
