// Types for the part of magvar that the app calls. The package ships none.
declare module 'magvar' {
  interface MagneticField {
    /** Degrees. */
    declination: number;
    /** Degrees. */
    inclination: number;
    /** Horizontal intensity in nanotesla. */
    h: number;
    /** Total intensity in nanotesla. */
    f: number;
  }

  /** `when` is a date or a decimal year. */
  export function magneticField(lat: number, lng: number, altitudeKm: number, when: Date | number): MagneticField;
}
