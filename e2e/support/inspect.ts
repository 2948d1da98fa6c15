import { source as axe } from 'axe-core';

/** Runs in the phone's frame. */
function layoutFaults() {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...scope.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true })
    );
  const nameOf = (element) => element.ariaLabel || element.textContent;
  const scrolls = (element) =>
    element &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowY) ||
      scrolls(element.parentElement));
  const faults = [];

  for (const control of shown(
    'button, input, [role=button], [role=checkbox], [role=radio], [role=tab]'
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`small target: ${nameOf(control)}`);
  }
  for (const text of shown('[dir=auto]').filter(({ textContent }) => textContent)) {
    const { left, right, bottom } = text.getBoundingClientRect();
    const slides = text.closest('[data-testid=scene-carousel], [data-testid=recent-tap]');
    const shortened = getComputedStyle(text).textOverflow === 'ellipsis';
    if (!slides && (left < -1 || right > innerWidth + 1))
      faults.push(`off the side: ${nameOf(text)}`);
    if (bottom > innerHeight + 1 && !scrolls(text)) faults.push(`out of reach: ${nameOf(text)}`);
    if (
      !shortened &&
      (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight * 1.4)
    )
      faults.push(`clipped: ${nameOf(text)}`);
  }
  return faults;
}

/** What is wrong with the screen that a phone shows: serious axe findings, and faults of layout. */
export async function faultsOn(phone) {
  const frame = await (await phone.frame.elementHandle()).contentFrame();
  if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(axe);
  const { violations } = await frame.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] })
  );
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
    ...(await frame.evaluate(layoutFaults)),
  ];
}
