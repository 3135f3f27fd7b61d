// Path data shared by the in-app drawings and scripts/icons/.

function rotatePoint([x, y], degrees) {
  const radians = (degrees * Math.PI) / 180;
  const rotatedX = x * Math.cos(radians) - y * Math.sin(radians);
  const rotatedY = x * Math.sin(radians) + y * Math.cos(radians);
  return `${rotatedX.toFixed(2)} ${rotatedY.toFixed(2)}`;
}

/** A petal that points away from the origin, from radius `base` to radius `tip`. */
function createPetalPath({ base, tip, halfWidth, degrees }) {
  const formatPoint = (x, fraction) => rotatePoint([x, -(base + (tip - base) * fraction)], degrees);
  return [
    `M${formatPoint(0, 0)}`,
    `C${formatPoint(halfWidth * 1.5, 0.25)} ${formatPoint(halfWidth * 1.1, 0.72)} ${formatPoint(0, 1)}`,
    `C${formatPoint(-halfWidth * 1.1, 0.72)} ${formatPoint(-halfWidth * 1.5, 0.25)} ${formatPoint(0, 0)}Z`,
  ].join('');
}

function createPetalRingPath({ petalCount, ...petal }) {
  return Array.from({ length: petalCount }, (_, index) =>
    createPetalPath({ ...petal, degrees: (360 * index) / petalCount }),
  ).join('');
}

function createCirclePath(radius) {
  return `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

export const LOTUS = {
  viewBox: '-52 -58 104 68',
  aspectRatio: 104 / 68,
  // Back to front, so that each petal covers the ones behind it.
  petalPaths: [
    { degrees: -74, tip: 50, halfWidth: 10 },
    { degrees: 74, tip: 50, halfWidth: 10 },
    { degrees: -39, tip: 52, halfWidth: 12 },
    { degrees: 39, tip: 52, halfWidth: 12 },
    { degrees: 0, tip: 55, halfWidth: 14 },
  ].map((petal) => createPetalPath({ base: 0, ...petal })),
};

export const MANDALA = {
  viewBox: '-101 -101 202 202',
  outerPath: [
    createCirclePath(100),
    createPetalRingPath({ petalCount: 36, base: 79, tip: 97, halfWidth: 4.4 }),
    createCirclePath(76),
    createPetalRingPath({ petalCount: 24, base: 48, tip: 73, halfWidth: 5.6 }),
    createCirclePath(45),
  ].join(''),
  centerPath: [
    createPetalRingPath({ petalCount: 12, base: 12, tip: 42, halfWidth: 7 }),
    createCirclePath(9),
  ].join(''),
};

const ROSETTE_LOBE_COUNT = 10;

export const ROSETTE = {
  viewBox: '-20 -20 40 40',
  path: `M0 -17${Array.from(
    { length: ROSETTE_LOBE_COUNT },
    (_, index) => `A6.5 6.5 0 0 1 ${rotatePoint([0, -17], (360 * (index + 1)) / ROSETTE_LOBE_COUNT)}`,
  ).join('')}Z`,
};

export const DIYA = {
  viewBox: '0 0 24 24',
  flamePath: 'M12 1.5c.4 2.2 3.2 3.9 3.2 6.9a3.2 3.2 0 0 1-6.4 0c0-3 2.8-4.2 3.2-6.9Z',
  bowlPath:
    'M1.5 12.4c3.4 1 6.9 1.2 10.5 1.2s7.1-.2 10.5-1.2c-.6 4.3-3.6 7-7.6 7.8l.9 1.8H8.2l.9-1.8c-4-.8-7-3.5-7.6-7.8Z',
};
