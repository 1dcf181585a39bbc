import AxeBuilder from '@axe-core/playwright';

export async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
}

/** Controls under 48 px either way, text that is cut short, and text or controls that run off the side of the window. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const CONTROLS =
      'button, a[href], input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]';
    const shown = (element) =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
    const nameOf = (element) => (element.ariaLabel || element.textContent || element.outerHTML).slice(0, 50);
    const scrollsSideways = (element) =>
      element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

    const small = [...document.querySelectorAll(CONTROLS)].filter(shown).flatMap((element) => {
      // A press on an input's label reaches the input.
      const { width, height } = (element.closest('label') ?? element).getBoundingClientRect();
      return Math.min(width, height) < 47.5
        ? [`small target ${Math.round(width)}x${Math.round(height)}: ${nameOf(element)}`]
        : [];
    });
    const overflowing = [...document.querySelectorAll(`${CONTROLS}, [dir=auto]`)]
      .filter((element) => shown(element) && !scrollsSideways(element))
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => `runs off the side: ${nameOf(element)}`);
    const cut = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter((element) => shown(element) && element.scrollWidth > element.clientWidth + 1)
      .map((element) => `cut short: ${nameOf(element)}`);
    const pageOverflows = document.documentElement.scrollWidth > innerWidth;
    return [...small, ...overflowing, ...cut, ...(pageOverflows ? ['the page scrolls sideways'] : [])];
  });

/** Scales the text alone, as a phone's large-text setting does. It lasts until the page is loaded again. */
export const enlargeText = (page, scale = 1.7) =>
  page.evaluate((by) => {
    const texts = [...document.querySelectorAll('[dir=auto], input, textarea, label')];
    const sizes = texts.map((element) =>
      ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(element)[name])),
    );
    texts.forEach(({ style }, index) => {
      const [fontSize, lineHeight] = sizes[index];
      style.fontSize = `${fontSize * by}px`;
      if (lineHeight) style.lineHeight = `${lineHeight * by}px`;
    });
  }, scale);
