import { Button, IconButton, Panel, Stack, Text } from '@cardlark/mobile/src/components/ui';
import { space } from '@cardlark/mobile/src/theme';
import { liveScene, shownCards } from '@cardlark/protocol';
import { useCallback, useState, useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Switch, View } from 'react-native';
import type { NearbyChild } from './nearbyChild';

function DeviceScreen({ nearby }: { nearby: NearbyChild }): ReactNode {
  const { device } = nearby;
  const onChange = useCallback((listener: () => void) => device.onChange(listener), [device]);
  const library = useSyncExternalStore(onChange, () => device.state.library);
  const code = useSyncExternalStore(onChange, () => device.pairing?.code);
  const [inRange, setInRange] = useState(nearby.inRange);
  const { activeSceneId, cardSize } = library.settings;
  const cards = shownCards(library);

  function move(near: boolean): void {
    nearby.setInRange(near);
    setInRange(near);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Stack row spread>
        <Text>In range</Text>
        <Switch aria-label="In range" value={inRange} onValueChange={move} />
      </Stack>
      {code && <Text variant="display">{code}</Text>}
      <Button variant="plain" size="compact" title="New code" onPress={() => device.showCode()} />
      <Text variant="strong">
        {liveScene(library, activeSceneId)?.name ?? 'All cards'}, size {cardSize}
      </Text>
      {cards.length === 0 && <Text colour="secondary">Make a card in this scene to tap it.</Text>}
      {cards.map(({ id, label }) => (
        <Button key={id} variant="outline" title={label} onPress={() => device.tap(id)} />
      ))}
    </ScrollView>
  );
}

/** A tab at the screen's edge. It is no modal, so the app stays in view while a card is tapped. */
export function DeviceDrawer({ nearby }: { nearby: NearbyChild }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.drawer}>
      <Panel flush>
        <IconButton
          icon={open ? 'close' : 'device'}
          title={`${nearby.device.state.name}’s simulated device`}
          onPress={() => setOpen(!open)}
        />
      </Panel>
      {open && (
        <Panel flush style={styles.screen}>
          <DeviceScreen nearby={nearby} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: '45%',
    bottom: '12%',
    end: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  screen: { width: 200, maxHeight: '100%' },
  content: { padding: space.md, gap: space.sm },
});
