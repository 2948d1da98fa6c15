import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, LiveText, Stack, type Action } from '../../../components/ui';
import { size } from '../../../theme';
import { useChildName, useChildState } from '../../common/hooks/useChild';
import { useBlankWarning } from '../hooks/useBlankWarning';

/** Says in words what is on the child's screen, wherever the carousel is. */
export function WhatChildSees({ undo }: { undo: Action | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChildName();
  const { name, verb } = useChildState(({ library, shownSceneId, connection }) => ({
    name: library.scenes.get(shownSceneId ?? '')?.name,
    verb: connection === 'connected' ? ('sees' as const) : ('lastSaw' as const),
  }));
  const blank = useBlankWarning();
  const sceneId = blank?.sceneId;
  const addCards = sceneId
    ? { title: t('editor.addCards'), onPress: () => navigation.navigate('AddCards', { sceneId }) }
    : undefined;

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
      {blank && <Banner text={blank.text} action={addCards} />}
    </>
  );
}

const styles = StyleSheet.create({ line: { minHeight: size.touch, alignContent: 'center' } });
