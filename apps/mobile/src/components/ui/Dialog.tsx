import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { Overlay, type OverlayProps } from './Overlay';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/**
 * To go from one dialog to the next, change this one's children: iOS cannot open a modal while
 * another is closing. A stray tap outside never closes it, so no typed text is lost that way.
 */
export function Dialog({ children, ...overlay }: OverlayProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <Stack fill centred style={[styles.margin, { marginTop: top, marginBottom: bottom }]}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {overlay.title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </Stack>
    </Overlay>
  );
}

export interface MenuItem extends Required<Action> {
  danger?: boolean;
  disabled?: boolean;
}

/** The children of a dialog that offers a few actions. */
export function Menu({
  status,
  items,
  onClose,
}: {
  status?: string;
  items: readonly MenuItem[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {status && <LiveText colour="secondary">{status}</LiveText>}
      <View style={styles.menu}>
        {items.map(({ icon, danger, onPress, ...item }) => (
          <Row
            key={icon}
            {...item}
            onPress={() => onPress()}
            colour={danger ? 'danger' : 'text'}
            leading={<Icon name={icon} colour={danger ? 'danger' : 'secondary'} />}
            style={item.disabled && styles.disabled}
          />
        ))}
      </View>
      <Button variant="outline" title={t('common.close')} onPress={onClose} />
    </>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  margin: { padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
  },
  content: { padding: space.gutter, gap: space.md },
  menu: { marginHorizontal: -space.md },
  disabled: { opacity: 0.4 },
}));
