import axe from 'axe-core';
import { UI_LANGUAGES } from '../../domain/languages.js';
import { openScene } from './openScene.js';

// Rules about a web document or a hardware keyboard, which have no counterpart on a phone.
const WEB_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

/** Runs in the page. Lists text that is cut off sideways, and controls below 44 points. */
function listLayoutProblems() {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const describeElement = (element) =>
    JSON.stringify(element.ariaLabel ?? element.textContent.slice(0, 40));
  const isInScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  const problems = [];

  for (const element of [
    ...document.querySelectorAll('[dir="auto"], input, textarea, [role="button"]'),
  ].filter(isShown)) {
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen = (left < -1 || right > innerWidth + 1) && !isInScroller(element);
    const isText =
      element.matches('div[dir="auto"]') && getComputedStyle(element).textOverflow !== 'ellipsis';
    if (isOffScreen || (isText && element.scrollWidth > element.clientWidth + 1)) {
      problems.push(`overflow: ${describeElement(element)}`);
    }
  }

  const controls = document.querySelectorAll(
    ':is([role="button"], [role="radio"], [role="checkbox"], [role="tab"], [role="link"])',
  );
  for (const control of [...controls].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) problems.push(`small target: ${describeElement(control)}`);
  }
  return problems;
}

async function listAxeViolations(page) {
  const rules = Object.fromEntries(WEB_ONLY_RULES.map((rule) => [rule, { enabled: false }]));
  const { violations } = await page.evaluate((options) => globalThis.axe.run(options), {
    rules,
    // axe takes joined Arabic letters for an icon ligature. No difference in pixels exceeds this.
    checks: { 'label-content-name-mismatch': { options: { pixelThreshold: 2 } } },
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

/** Returns a scene's console warnings, serious axe violations and layout problems at 320 px. */
export async function auditScene(scene, environment) {
  const { page, problems, showVariant } = await openScene(scene, environment);
  await page.addScriptTag({ content: axe.source });
  for (const language of UI_LANGUAGES) {
    const themeMode = language === 'ar' ? 'dark' : 'light';
    await showVariant({ language, themeMode, size: 'small' });
    const findings = await page.evaluate(listLayoutProblems);
    // One pass in each theme and direction.
    if (language === 'en' || language === 'ar') {
      // axe ignores text below the edge of a scroll view, and then misjudges the label of its row.
      await showVariant({ language, themeMode, size: 'tall' });
      findings.push(...(await listAxeViolations(page)));
    }
    problems.push(...findings.map((finding) => `${language}: ${finding}`));
  }
  await page.close();
  return [...new Set(problems)];
}
