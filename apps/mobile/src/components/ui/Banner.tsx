import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { LiveText } from './LiveText';
import { Stack, type StackProps } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  brand: 'info',
  info: 'info',
  success: 'done',
  warning: 'warning',
  danger: 'warning',
};

interface BannerProps {
  text: string;
  hint?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function TintedArea({ tone, style, ...props }: StackProps & { tone: Tone }): ReactNode {
  return (
    <Stack
      gap="sm"
      {...props}
      style={[styles.area, { backgroundColor: useTheme().tones[tone].tint }, style]}
    />
  );
}

export function Banner({
  text,
  hint,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  return (
    <TintedArea tone={tone}>
      <Stack row>
        <Icon name={icon} tone={tone} size={20} />
        <Stack fill gap="xs">
          <LiveText urgent variant="label" tone={tone}>
            {text}
          </LiveText>
          {hint && (
            <Text variant="small" tone={tone}>
              {hint}
            </Text>
          )}
        </Stack>
      </Stack>
      {action && <Button {...action} variant="outline" size="compact" />}
    </TintedArea>
  );
}

const styles = StyleSheet.create({ area: { padding: space.md, borderRadius: radius.control } });
