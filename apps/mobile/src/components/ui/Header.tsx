import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../../theme';
import { IconButton, type Action } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** Shown in place of a title. */
  children?: ReactNode;
  /** Back, unless another action or null is given. */
  start?: Required<Action> | null;
  end?: Required<Action>;
}

export function Header({ title, children, start, end }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const back = { title: t('common.back'), icon: 'back', onPress: navigation.goBack } as const;
  return (
    <Stack row gap="xs" style={[styles.header, { paddingTop: useSafeAreaInsets().top + space.xs }]}>
      <View style={styles.side}>{start !== null && <IconButton {...(start ?? back)} />}</View>
      <Stack fill centred>
        {children ?? (
          <Text role="heading" variant="heading" centred numberOfLines={2}>
            {title}
          </Text>
        )}
      </Stack>
      <View style={styles.side}>{end && <IconButton {...end} />}</View>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  header: {
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colours.surface,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  side: { width: size.touch, height: size.touch },
}));
