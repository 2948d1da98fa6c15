import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import { IconTile } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, text, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Stack centred style={styles.state}>
      <IconTile name={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      {text && (
        <Text colour="secondary" centred>
          {text}
        </Text>
      )}
      {action && <Button {...action} variant="outline" />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { alignSelf: 'center', width: '100%', maxWidth: 300, paddingVertical: space.xl },
});
