import logo from '@cardlark/mobile/assets/icon.svg';
import { useEffect, useReducer, type ReactNode } from 'react';
import type { Workbench } from '../model/workbench';
import { ChildPanel } from './ChildPanel';
import { PhonePanel } from './PhonePanel';
import { Toolbar } from './Toolbar';

export function Page({ bench }: { bench: Workbench }): ReactNode {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => bench.changes.add(redraw), [bench]);

  return (
    <>
      <header>
        <img src={logo} alt="" />
        <div className="intro">
          <h1>Cardlark workbench</h1>
          <p>Pair the phone, make a card, and tap it on the child’s device.</p>
        </div>
        <Toolbar bench={bench} />
      </header>
      <main>
        {bench.phones.map((seat) => (
          <PhonePanel key={seat.name} seat={seat} />
        ))}
        <div className="children">
          {bench.children.map((device) => (
            <ChildPanel key={device.state.id} bench={bench} device={device} />
          ))}
        </div>
      </main>
    </>
  );
}
