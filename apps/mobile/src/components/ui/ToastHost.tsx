import { useEffect, useState, type ReactNode } from 'react';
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

/** A toast stays in the way unseen, so that a late tap on its action hits nothing underneath. */
const LATE_TAP_MS = 600;

function finish(toast: Toast): void {
  withdrawToast(keyOf(toast));
  toast.onSeen?.();
}

function ToastView({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  const { text, tone, action } = toast;
  const waits = useToasts(({ covers }) => covers > 0 && Boolean(toast.onSeen ?? action));
  const [expired, setExpired] = useState<Toast | null>(null);
  const faded = expired === toast;
  useEffect(() => {
    if (waits) return;
    const shownMs = toast.tone === 'success' ? GOOD_NEWS_MS : LONGER_MS;
    const next = toast.action && !faded ? setExpired : finish;
    const timer = setTimeout(() => next(toast), faded ? LATE_TAP_MS : shownMs);
    return () => clearTimeout(timer);
  }, [toast, waits, faded]);

  const act = (): void => {
    finish(toast);
    action?.onPress();
  };
  return (
    <TintedArea
      row
      tone={tone}
      aria-hidden={faded}
      style={[
        styles.toast,
        { borderStartColor: useTheme().tones[tone].ink },
        faded && styles.faded,
      ]}
    >
      {!cramped && <Icon name={TONE_ICONS[tone]} tone={tone} size={20} />}
      <Stack fill wrap spread gap="xs">
        <LiveText urgent variant="label" style={!cramped && styles.text}>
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
  // iOS gives no touches to a view that is fainter than this.
  faded: { opacity: 0.02, pointerEvents: 'box-only' },
  text: { flexGrow: 1, flexBasis: 110 },
}));
