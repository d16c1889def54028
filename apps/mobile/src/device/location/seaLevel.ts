/**
 * The height of sea level at a place, on the scale of this platform's altitudes. iOS measures from
 * sea level already, and browsers differ without saying how.
 */
export const seaLevelAt: (latitude: number, longitude: number) => number = () => 0;
