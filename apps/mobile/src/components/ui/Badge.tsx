import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '../../theme';
import { TintedArea } from './Banner';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

export function Badge({
  text,
  icon,
  tone,
}: {
  text: string;
  icon: IconName;
  tone: Tone;
}): ReactNode {
  return (
    <TintedArea row gap="xs" tone={tone} style={styles.badge}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="label" tone={tone}>
        {text}
      </Text>
    </TintedArea>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.badge,
  },
});
