import { useState, useTransition, type ReactNode } from 'react';
import { bytesPerSecond, PROFILES, type ProfileName } from '../../radio/profiles';
import { resetWorkbench } from '../model/openWorkbench';
import type { Workbench } from '../model/workbench';
import { sampleLibrary } from '../samples/libraries';
import { Choice } from './controls';

const NAMES = [
  'Sam',
  'Noor',
  'Mateo',
  'Yuki',
  'Amara',
  'Léa',
  'Ravi',
  'Zoë',
  'Omar',
  'Ines',
  'Kofi',
  'Mila',
];
const LIBRARY_SIZES = [0, 40, 300, 2000];

function describeProfile(name: ProfileName): string {
  return name === 'instant'
    ? name
    : `${name}, ${(bytesPerSecond(PROFILES[name]) / 1000).toFixed(0)} kB/s`;
}

export function Toolbar({ bench }: { bench: Workbench }): ReactNode {
  const [size, setSize] = useState(40);
  const [adding, startAdding] = useTransition();
  const [first, second] = bench.phones;
  const name = NAMES.find((candidate) => !bench.air.stations.has(candidate));
  const addChild = (): void =>
    startAdding(
      async () => void (name && (await bench.addChild(name, sampleLibrary(size))).showCode())
    );

  return (
    <div className="controls">
      <Choice
        label="Radio"
        value={bench.profile}
        options={Object.keys(PROFILES) as ProfileName[]}
        describe={describeProfile}
        onChange={(profile) => bench.setProfile(profile)}
      />
      <button disabled={adding || !name} onClick={addChild}>
        Add a child
      </button>
      <Choice
        label="with"
        value={size}
        options={LIBRARY_SIZES}
        describe={(count) => `${count.toLocaleString('en')} cards`}
        onChange={setSize}
      />
      {first && !second && (
        <button onClick={() => bench.addPhone({ settings: first.settings })}>Add a phone</button>
      )}
      <button onClick={() => void resetWorkbench()}>Reset</button>
    </div>
  );
}
