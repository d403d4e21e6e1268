/** Drawing order on the map. Markers are always above shapes. */
export const Z_INDEX = {
  publicParcel: 10,
  casing: 20,
  outline: 30,
  highlight: 40,
  label: 50,
  position: 60,
  vertex: 70,
  activeVertex: 80,
} as const;
