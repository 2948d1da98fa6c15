import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '../../theme';
import { Stack, type StackProps } from './Stack';
import { Text } from './Text';

/** A white, outlined area. `flush` is for rows, which bring their own padding. */
export function Panel({ flush, style, ...props }: StackProps & { flush?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Stack
      gap={flush ? 'none' : 'md'}
      {...props}
      style={[styles.panel, !flush && styles.padded, style]}
    />
  );
}

export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack wrap spread gap="xs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: {
    backgroundColor: colours.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
  padded: { padding: space.lg },
}));
