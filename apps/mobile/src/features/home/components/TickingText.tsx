import { useEffect, useState, type ReactNode } from 'react';
import { Text } from '../../../components/ui';
import { useApp } from '../../common/hooks/useApp';

/** Text that depends on the time. It is drawn again each second, without its parent. */
export function TickingText({
  at,
  variant,
}: {
  at: (now: number) => string;
  variant: 'label' | 'caption';
}): ReactNode {
  const { clock } = useApp().platform;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return (
    <Text variant={variant} colour="hint" centred={variant === 'caption'}>
      {at(now)}
    </Text>
  );
}
