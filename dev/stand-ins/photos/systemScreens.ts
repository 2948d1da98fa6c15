import type { Cancel } from '@cardlark/protocol';
import type { AppProcess } from '../appProcess';
import type { PhoneHardware } from '../phoneHardware';

const IOS_CLOSING_MS = 400;
const ANDROID_RESUME_MS = 50;

/** What showing the camera, the picker or the cropper does to the app beneath it. */
export class SystemScreens {
  private pickerClosesAt = -Infinity;
  private covered = false;
  private cancelResume?: Cancel;

  constructor(
    private readonly hardware: PhoneHardware,
    private readonly app: AppProcess
  ) {
    app.onKilled(() => this.covered && this.cover(false));
  }

  async show<Answer>(screen: 'picker' | 'cropper', ask: () => Promise<Answer>): Promise<Answer> {
    const { clock, os } = this.hardware;
    this.app.assertAlive();
    // iOS shows nothing over a picker that is still closing, and the cropper does not notice.
    if (screen === 'cropper' && clock.elapsed() < this.pickerClosesAt) {
      return new Promise(() => undefined);
    }
    if (os === 'android') this.cover(true);
    try {
      return await this.app.call(ask);
    } finally {
      // Android hands over an activity's result before it resumes the app.
      if (os === 'android')
        this.cancelResume = clock.after(ANDROID_RESUME_MS, () => this.cover(false));
      else if (screen === 'picker') this.pickerClosesAt = clock.elapsed() + IOS_CLOSING_MS;
    }
  }

  private cover(covered: boolean): void {
    this.cancelResume?.();
    this.covered = covered;
    this.hardware.setForeground(!covered);
  }
}
