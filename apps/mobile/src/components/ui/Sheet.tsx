import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../theme';
import { IconButton } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

const SNAP_POINTS = ['80%'];

interface SheetProps<Item> extends Omit<OverlayProps, 'children'> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Stays put above the list. */
  top?: ReactNode;
  empty?: ReactElement;
  footer?: ReactNode;
  /** A dialog over the sheet goes here, to share its modal. */
  dialog?: ReactNode;
}

/** The library's own handle has English texts for screen readers. */
function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** A list that slides up from the bottom. */
export function Sheet<Item extends { id: string }>({
  title,
  onClose,
  items,
  renderItem,
  top,
  empty,
  footer,
  dialog,
}: SheetProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <Stack fill gap="none" aria-hidden={Boolean(dialog)}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          handleComponent={Handle}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <Stack row spread style={styles.titleRow}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon="close" title={t('common.close')} onPress={onClose} />
          </Stack>
          {top && <View style={styles.inset}>{top}</View>}
          <BottomSheetFlatList
            data={items}
            keyExtractor={({ id }: Item) => id}
            renderItem={({ item }: { item: Item }) => renderItem(item)}
            ListEmptyComponent={empty}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
          <View style={[styles.inset, { marginBottom: insets.bottom }]}>{footer}</View>
        </BottomSheet>
      </Stack>
      {dialog}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  sheet: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.outline,
  },
  titleRow: { paddingStart: space.gutter, paddingEnd: space.sm },
  inset: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  list: { paddingHorizontal: space.sm },
}));
