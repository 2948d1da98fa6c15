import {
  isoNow,
  MediaReceiver,
  MediaSender,
  type Clock,
  type Session,
  type SessionFrameOf,
} from '@cardlark/protocol';
import type { DeviceShelf } from './deviceShelf';
import type { DeviceState, Reply } from './deviceState';
import { pageOfChanges } from './pages';
import { referee } from './referee';

export interface Ruling {
  readonly who: string;
  readonly frame: SessionFrameOf<'op'>;
  readonly reply: Reply;
}

export interface Host {
  readonly state: DeviceState;
  readonly shelf: DeviceShelf;
  readonly clock: Clock;
  readonly pageBytes: number;
  /** Makes a change to `state` durable, and tells the connected phones of a new version. */
  save(ruling?: Ruling): void;
  forgetCaregiver(id: string): void;
}

/** Answers one caregiver's phone for as long as its link lasts. */
export function serveCaregiver(session: Session, who: string, host: Host): void {
  const { state, shelf, clock } = host;
  const receiver = new MediaReceiver(session, shelf);
  const sender = new MediaSender(session, shelf);

  function supply({ items }: SessionFrameOf<'want'>): void {
    for (const { hash, offset } of items) {
      const item = shelf.isNamed(hash) && shelf.find(hash);
      const sayGone = (): void => void session.send({ t: 'gone', hash });
      if (item) sender.send(item, offset, (outcome) => outcome === 'gone' && sayGone());
      else sayGone();
    }
    sender.prefer(items.map(({ hash }) => hash));
  }

  void session.send({ t: 'recent', now: isoNow(clock), taps: state.taps });
  session.onFrame((frame) => {
    switch (frame.t) {
      case 'op': {
        const reply = referee(state, who, frame, clock.now());
        host.save({ who, frame, reply });
        return void session.send(reply);
      }
      case 'pull':
        return void session.send(pageOfChanges(state, who, frame.since, host.pageBytes));
      case 'offer':
      case 'blob':
        return receiver.receive(frame);
      case 'want':
        return supply(frame);
      case 'unpair':
        return host.forgetCaregiver(who);
    }
  });
}
