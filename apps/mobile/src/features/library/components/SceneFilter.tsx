import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, Icon, Sheet, Text, Touchable } from '../../../components/ui';
import { radius, size, space, themedStyles } from '../../../theme';
import type { CardFilter } from '../hooks/useCardFilters';

interface SceneFilterProps {
  filters: readonly CardFilter[];
  value: CardFilter;
  onChange: (id: string) => void;
}

export function SceneFilter({ filters, value, onChange }: SceneFilterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const tone = value.keeps ? 'brand' : 'neutral';

  function choose(id: string): void {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <Touchable
        aria-label={t('library.filterIs', { filter: value.title })}
        onPress={() => setOpen(true)}
        style={[styles.chip, value.keeps && styles.on]}
      >
        <Icon name="filter" tone={tone} size={size.smallIcon} />
        <Text variant="label" tone={tone} numberOfLines={1}>
          {value.title}
        </Text>
        <Icon name="expand" tone={tone} size={size.smallIcon} />
      </Touchable>
      {open && (
        <Sheet
          title={t('library.filter')}
          onClose={() => setOpen(false)}
          items={filters}
          renderItem={({ id, title }) => (
            <CheckRow
              role="radio"
              title={title}
              checked={id === value.id}
              onPress={() => choose(id)}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.round,
    backgroundColor: colours.surface,
  },
  on: { borderColor: colours.primary, backgroundColor: tones.brand.tint },
}));
