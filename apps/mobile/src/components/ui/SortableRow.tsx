import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { size, space, themedStyles, useCramped } from '../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { RowWithButtons, type RowProps } from './Row';

export const MOVES = [
  { icon: 'up', key: 'common.moveUp', places: -1 },
  { icon: 'down', key: 'common.moveDown', places: 1 },
] as const;

/** What a sortable list hands to each of its rows. */
export interface Sorting {
  readonly lifted: boolean;
  readonly drag: () => void;
  readonly moveBy: (places: number) => void;
  readonly showOptions: () => void;
}

export function SortableRow({ sorting, ...row }: RowProps & { sorting: Sorting }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel flush testID="sortable-row" style={[styles.row, sorting.lifted && styles.lifted]}>
      <RowWithButtons
        {...row}
        style={[styles.body, useCramped() && styles.stacked]}
        accessibilityActions={MOVES.map(({ key, places }) => ({
          name: String(places),
          label: t(key),
        }))}
        onAccessibilityAction={({ nativeEvent }) => sorting.moveBy(Number(nativeEvent.actionName))}
        before={
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={sorting.drag}
            style={styles.handle}
          >
            <Icon name="grip" colour="hint" />
          </Pressable>
        }
        after={
          <IconButton
            icon="more"
            title={t('common.optionsFor', { name: row.title })}
            onPress={sorting.showOptions}
          />
        }
      />
    </Panel>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  row: { marginVertical: space.xs },
  lifted: { borderColor: colours.primary, boxShadow: shadows.raised },
  body: { paddingHorizontal: 0 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  handle: {
    width: size.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
