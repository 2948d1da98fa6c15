import { SYSTEMS, testPhone } from '@cardlark/dev/stand-ins/testPhone';

test.each(SYSTEMS)('%s reports each leaving and return once, until cancelled', async (os) => {
  const { lifecycle, hardware } = await testPhone(os);
  const heard = [];
  const cancel = lifecycle.onChange((foreground) =>
    heard.push([foreground, lifecycle.isForeground()])
  );
  hardware.setForeground(false);
  hardware.setForeground(true);
  cancel();
  hardware.setForeground(false);
  expect(heard).toEqual([
    [false, false],
    [true, true],
  ]);
});
