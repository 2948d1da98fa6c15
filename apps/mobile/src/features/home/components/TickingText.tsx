import { useSyncExternalStore, type ReactNode } from 'react';
import { Text } from '../../../components/ui';
import { useApp } from '../../common/hooks/useApp';

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

/** Text that depends on the time. It is drawn again only when it reads differently. */
export function TickingText({
  at,
  variant,
}: {
  at: (now: number) => string;
  variant: 'label' | 'caption';
}): ReactNode {
  const { clock } = useApp().platform;
  const text = useSyncExternalStore(everySecond, () => at(clock.now()));
  return (
    <Text variant={variant} colour="hint" centred={variant === 'caption'}>
      {text}
    </Text>
  );
}
