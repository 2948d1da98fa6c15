import { CARD_SIZES, liveCards, shownCards } from '@cardlark/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, SectionTitle, Segments, Stack, Text } from '../../../components/ui';
import { ChildScreenPreview } from '../../scenes/components/ChildScreenPreview';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useChild, useChildName, useChildState } from '../../common/hooks/useChild';

export function CardSizePicker(): ReactNode {
  const { t } = useTranslation();
  const child = useChild();
  const name = useChildName();
  const attempt = useAttempt();
  const library = useChildState((state) => state.library);
  const { cardSize } = library.settings;
  const shown = shownCards(library);
  const cards = shown.length > 0 ? shown : liveCards(library);
  const options = CARD_SIZES.map((value) => ({ value, title: t(`settings.sizes.${value}`) }));
  return (
    <Stack gap="sm">
      <SectionTitle title={t('settings.cardSize')} />
      <Segments
        role="radio"
        label={t('settings.cardSize')}
        options={options}
        value={cardSize}
        onChange={(size) => attempt(() => child.setCardSize(size))}
      />
      {cards.length > 0 && (
        <Panel gap="sm">
          <Text variant="label" colour="secondary">
            {t('settings.preview', { child: name })}
          </Text>
          <ChildScreenPreview cards={cards} rows={cardSize === 'XL' ? 1 : 2} />
        </Panel>
      )}
    </Stack>
  );
}
