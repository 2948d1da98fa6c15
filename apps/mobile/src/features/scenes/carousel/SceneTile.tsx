import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Badge, Stack, Text, Touchable } from '../../../components/ui';
import { radius, size, space, themedStyles } from '../../../theme';
import { Mosaic } from '../components/Mosaic';
import { SceneBadge } from '../components/SceneBadge';
import { useSceneSummary } from '../hooks/useSceneSummary';

interface SceneTileProps {
  sceneId: string;
  /** With the gaps beside it. */
  width: number;
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: (sceneId: string, event: GestureResponderEvent) => void;
}

export const SceneTile = memo(function SceneTile({
  sceneId,
  width,
  onPressIn,
  onPress,
}: SceneTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, count, status } = useSceneSummary(sceneId);
  const rows = useWindowDimensions().height < size.tallScreen ? 1 : 2;
  return (
    <View style={[styles.slot, { width }]}>
      <Touchable
        onPressIn={onPressIn}
        onPress={(event) => onPress(sceneId, event)}
        accessibilityHint={t('switcher.show')}
        style={[styles.tile, status === 'active' && styles.active]}
      >
        <Stack wrap spread gap="none">
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="label" colour="secondary">
            {t('common.cards', { count })}
          </Text>
        </Stack>
        {count > 0 ? (
          <Mosaic sceneId={sceneId} columns={3} rows={rows} />
        ) : (
          <Stack centred style={styles.blank}>
            <Stack row>
              <Badge tone="warning" icon="warning" text={t('switcher.blank')} />
            </Stack>
          </Stack>
        )}
        {status ? (
          <SceneBadge status={status} />
        ) : (
          <Text variant="label" colour="hint" style={styles.idle}>
            {t('switcher.idle')}
          </Text>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles(({ colours, shadows }) => ({
  slot: { paddingHorizontal: 6, paddingTop: 2, paddingBottom: space.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
    borderWidth: 2,
    borderColor: colours.border,
    borderRadius: radius.sheet,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  blank: { flexGrow: 1, minHeight: size.control },
  active: { borderColor: colours.primary },
  idle: { paddingVertical: space.xs },
}));
