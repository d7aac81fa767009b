import { DARK_THEME } from '../../utils/theme.js';

export const VERDICTS = ['concern', 'unknown', 'ok'];

/** `headerColor` is for the gradient, which is dark in both themes. */
export const VERDICT_STYLES = {
  concern: {
    icon: 'alert-circle',
    tone: 'danger',
    stripeColor: 'danger',
    headerColor: DARK_THEME.colors.danger,
  },
  unknown: {
    icon: 'help-circle',
    tone: 'warning',
    stripeColor: 'sun',
    headerColor: DARK_THEME.colors.sun,
  },
  ok: {
    icon: 'check-circle',
    tone: 'success',
    stripeColor: 'success',
    headerColor: DARK_THEME.colors.accent,
  },
};

/** Returns the gravest verdict of a scan, and the line that sums the scan up. */
export function summarizeScan({ verdictCounts, hasTraces }, t) {
  const { concern, unknown } = verdictCounts;
  if (concern > 0) {
    return { verdict: 'concern', headline: t('scanner.headline.concern', { count: concern }) };
  }
  if (hasTraces) return { verdict: 'unknown', headline: t('scanner.headline.traces') };
  if (unknown > 0) {
    return { verdict: 'unknown', headline: t('scanner.headline.unknown', { count: unknown }) };
  }
  return { verdict: 'ok', headline: t('scanner.headline.ok') };
}

export function getScanTitle({ productName, barcode }, t) {
  return productName ?? barcode ?? t('scanner.result.labelPhoto');
}
