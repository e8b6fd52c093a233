/** Typical cells, as [open-circuit voltage in mV, state of charge in %]. */
const CHARGE_CURVES = {
  lifepo4: [
    [2500, 0],
    [2900, 2],
    [3100, 5.5],
    [3190, 10],
    [3240, 20],
    [3290, 45],
    [3335, 90],
    [3355, 97],
    [3385, 98.8],
    [3450, 99.6],
    [3650, 100],
  ],
  liIon: [
    [2900, 0],
    [3300, 5],
    [3450, 12],
    [3600, 28],
    [3800, 56],
    [4200, 100],
  ],
  lto: [
    [1700, 0],
    [2000, 3.5],
    [2110, 11],
    [2250, 50],
    [2500, 90],
    [2600, 97],
    [2750, 100],
  ],
};

/** Interpolates the curve of `chemistry`, and extends its first and last segment. */
export function estimateSocPct(cellMv, chemistry) {
  const curve = CHARGE_CURVES[chemistry];
  const index = 1 + curve.slice(1, -1).filter(([mv]) => mv < cellMv).length;
  const [lowerMv, lowerPct] = curve[index - 1];
  const [upperMv, upperPct] = curve[index];
  const ratio = (cellMv - lowerMv) / (upperMv - lowerMv);
  return lowerPct + ratio * (upperPct - lowerPct);
}
