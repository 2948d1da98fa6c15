import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  role: 'tab' | 'radio';
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  role,
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Stack
      wrap
      gap="none"
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
        return (
          <Touchable
            key={option.value}
            role={role}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" colour={chosen ? 'onFill' : 'secondary'} centred>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: {
    padding: 2,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colours.primary },
}));
