/** At this zoom the 20 m circle is about 190 dp wide, which fits the smallest phones. */
export const MEASURING_ZOOM = 19;
