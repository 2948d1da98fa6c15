import { shownCards } from '@cardlark/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, LiveText, Stack, type Action } from '../../../components/ui';
import { size } from '../../../theme';
import { useChildName, useChildState } from '../../common/hooks/useChild';

/** Says in words what is on the child's screen, wherever the carousel is. */
export function WhatChildSees({ undo }: { undo: Action | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChildName();
  const { name, verb, emptySceneId, applied } = useChildState(
    ({ library, shownSceneId, connection }) => ({
      name: library.scenes.get(shownSceneId ?? '')?.name,
      verb: connection === 'connected' ? ('sees' as const) : ('lastSaw' as const),
      emptySceneId: shownCards(library).length === 0 ? library.settings.activeSceneId : null,
      applied: shownSceneId === library.settings.activeSceneId,
    })
  );

  return (
    <>
      <Stack wrap centred gap="sm" style={styles.line}>
        <LiveText variant="label" colour="secondary" centred>
          {name === undefined
            ? t(`switcher.${verb}All`, { child })
            : t(`switcher.${verb}`, { child, name })}
        </LiveText>
        {undo && <Button {...undo} variant="plain" size="compact" />}
      </Stack>
      {emptySceneId && (
        <Banner
          text={
            applied ? t('switcher.seesNothing', { child }) : t('switcher.willSeeNothing', { child })
          }
          action={{
            title: t('editor.addCards'),
            onPress: () => navigation.navigate('AddCards', { sceneId: emptySceneId }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { minHeight: size.touch, alignContent: 'center' } });
