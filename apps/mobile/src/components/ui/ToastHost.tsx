import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles, useCramped, useTheme } from '../../theme';
import { TintedArea, TONE_ICONS } from './Banner';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { Stack } from './Stack';
import { keyOf, useToasts, withdrawToast, type Toast } from './toasts';

const MOST_AT_ONCE = 3;
const GOOD_NEWS_MS = 3000;
/** For a problem to be read, or an action to be reached. */
const LONGER_MS = 8000;

function finish(toast: Toast): void {
  withdrawToast(keyOf(toast));
  toast.onSeen?.();
}

function ToastView({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const { text, tone, action } = toast;
  const waits = useToasts(({ covers }) => covers > 0 && toast.onSeen !== undefined);
  useEffect(() => {
    if (waits) return;
    const timer = setTimeout(
      () => finish(toast),
      toast.tone === 'success' ? GOOD_NEWS_MS : LONGER_MS
    );
    return () => clearTimeout(timer);
  }, [toast, waits]);

  const act = (): void => {
    finish(toast);
    action?.onPress();
  };
  return (
    <TintedArea
      row
      tone={tone}
      style={[useStyles().toast, { borderStartColor: useTheme().tones[tone].ink }]}
    >
      {!useCramped() && <Icon name={TONE_ICONS[tone]} tone={tone} size={20} />}
      <Stack fill wrap spread gap="xs">
        <LiveText urgent variant="label">
          {text}
        </LiveText>
        {action && <Button variant="outline" size="compact" title={action.title} onPress={act} />}
      </Stack>
      <IconButton icon="close" title={t('common.close')} onPress={() => finish(toast)} />
    </TintedArea>
  );
}

/** Shows the newest toasts under the header. The others wait their turn. */
export function ToastHost(): ReactNode {
  const toasts = useToasts((state) => state.toasts);
  const top = useSafeAreaInsets().top + size.control + space.sm;
  return (
    <View style={[useStyles().host, { top }]}>
      {toasts.slice(0, MOST_AT_ONCE).map((toast) => (
        <ToastView key={keyOf(toast)} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  host: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    paddingVertical: space.xs,
    paddingEnd: 0,
    borderStartWidth: 4,
    boxShadow: shadows.raised,
  },
}));
