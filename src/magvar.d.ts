declare module 'magvar' {
  /** The present magnetic declination in degrees, positive east, from the World Magnetic Model. */
  export function magvar(latitude: number, longitude: number): number;
}
