import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { space } from '../../../theme';
import { useChildName } from '../../common/hooks/useChild';
import { ChildPicker } from './ChildPicker';

/** The current child's name, which opens the picker. */
export function ChildSwitcher(): ReactNode {
  const { t } = useTranslation();
  const child = useChildName();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('children.switch', { child })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant="title" numberOfLines={1}>
          {child}
        </Text>
        <Icon name="expand" size={20} />
      </Touchable>
      {open && <ChildPicker onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
});
