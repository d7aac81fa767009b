import { Coordinates, Qibla } from 'adhan';

export const KAABA = { lat: 21.4225, lng: 39.8262 };

// The wider limit for leaving keeps sensor noise from repeating the haptic tick.
const ALIGNMENT_ENTRY_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 6;

/** Returns the great-circle bearing to the Kaaba in degrees clockwise from true north. */
export function computeQiblaBearing({ lat, lng }) {
  return Qibla(new Coordinates(lat, lng));
}

/** Returns the shortest turn from one bearing to another: 350 to 10 gives 20, and back gives -20. */
export function computeTurn(fromDegrees, toDegrees) {
  return ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
}

/**
 * Returns the state of the dial after a compass reading. Its `heading` is unwrapped (350 then 10
 * gives 370), so that an animation to it takes the short way across north.
 *
 * @param {{ heading: number, isAligned: boolean } | null} previousState
 */
export function applyHeading(previousState, heading, qiblaBearing) {
  const previousHeading = previousState?.heading ?? 0;
  const turn = computeTurn(heading, qiblaBearing);
  const limit = previousState?.isAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES;
  return {
    heading: previousHeading + computeTurn(previousHeading, heading),
    turn,
    isAligned: Math.abs(turn) <= limit,
  };
}
