import umalquraExport from '@umalqura/core';
import { addDays } from '../../domain/calendarDate.js';
import { toLocalNoon } from './localNoon.js';

// The package is CommonJS with `exports.default`, which Metro unwraps and plain Node does not.
const umalqura = umalquraExport.default ?? umalquraExport;

const RAMADAN_MONTH = 9;

/**
 * Returns the Umm al-Qura date of the daytime of the calendar `date`.
 *
 * @param {string} date 'YYYY-MM-DD'
 * @param {number} [correctionDays] -1 for a community whose month began a day later
 * @returns {{ year: number, month: number, day: number }}
 */
export function getHijriDate(date, correctionDays = 0) {
  const { hy, hm, hd } = umalqura(toLocalNoon(addDays(date, correctionDays)));
  return { year: hy, month: hm, day: hd };
}

export function isRamadan(date, correctionDays) {
  return getHijriDate(date, correctionDays).month === RAMADAN_MONTH;
}
