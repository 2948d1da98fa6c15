import { Listeners } from './listeners';

/** Whether the app is what the phone shows. */
export class Foreground {
  active = true;
  readonly changes = new Listeners<boolean>();

  set(active: boolean): void {
    if (active === this.active) return;
    this.active = active;
    this.changes.emit(active);
  }
}
