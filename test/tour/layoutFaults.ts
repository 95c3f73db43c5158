/** Controls too small for a thumb, text that runs off the screen, and amounts that are cut or broken. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (each) => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
      );
    const named = (fault) => (element) =>
      `${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`;
    const scrollsSideways = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

    function linesOf(element) {
      const range = new Range();
      range.selectNodeContents(element);
      return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size;
    }
    const isSmall = (element) => Math.min(element.offsetWidth, element.offsetHeight) < 44;
    const isOffScreen = (element) =>
      element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element);
    const isAmount = ({ textContent }) => /^[+-]?([€£][\d.,]+|[\d.,]+\s[€£])$/.test(textContent);
    const isCut = (element) => element.scrollWidth > element.clientWidth + 1 || linesOf(element) > 1;

    const texts = shown('[dir=auto]');
    return [
      ...shown('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]')
        .filter(isSmall)
        .map(named('small target')),
      ...texts.filter(isOffScreen).map(named('off the screen')),
      ...texts.filter(isAmount).filter(isCut).map(named('amount cut')),
    ];
  });
