import type { Child } from '@cardlark/mobile/src/sync/types';
import type { Library } from '@cardlark/protocol';
import type { ChildDevice } from '../../child-device/childDevice';
import type { Random } from '../../stand-ins/random';
import type { SimulatedPhone } from '../../world/simulatedPhone';
import type { Fact } from '../checker/facts';
import type { ScreenWatch } from '../checker/screenWatch';
import type { Stage } from '../stage';

/** The phone and the child's device that a step is about. */
export interface Turn {
  readonly stage: Stage;
  readonly random: Random;
  readonly screen: ScreenWatch;
  readonly phone: SimulatedPhone;
  readonly device: ChildDevice;
}

/** A turn of a caregiver who has that child open. */
export interface EditTurn extends Turn {
  readonly child: Child;
  /** What the screen shows at this moment. */
  library(): Library;
  edit(act: () => Fact[]): void;
}

export type Steps<Of extends Turn> = Record<
  string,
  readonly [weight: number, take: (turn: Of) => Promise<void> | void]
>;
