import { drawEllipse, drawGroup, drawPath, drawRectangle, drawStroke } from './shapes';

// The origin of each sprite is the middle of its base.

const SHADOW = '#00000022';

export const TREE = [
  drawRectangle(-4, -46, 8, 46, '#7A5233', 2),
  drawEllipse(-18, -52, 22, 20, '#2E8B4A'),
  drawEllipse(18, -54, 22, 20, '#1F7A3A'),
  drawEllipse(0, -72, 25, 23, '#45A160'),
].join('');

export const CLOUD = [
  drawRectangle(-30, -12, 60, 12, '#FFFFFF', 6),
  drawEllipse(-8, -14, 13, 11, '#FFFFFF'),
  drawEllipse(10, -12, 10, 8, '#FFFFFF'),
].join('');

export const WINDOW = [
  drawRectangle(-25, -46, 50, 46, '#FFF6E5', 3),
  drawRectangle(-20, -41, 40, 36, '#6B4226', 2),
  drawStroke('M-10 -40V-6M0 -40V-6M10 -40V-6', '#B98550', 2),
  drawPath('M-32 -45L-27 -54H27L32 -45Z', '#C8683A'),
].join('');

export const POTTED_PLANT = [
  drawEllipse(0, 0, 14, 3, SHADOW),
  drawPath('M0 -18Q-20 -24 -17 -42Q-2 -38 0 -18ZM0 -18Q20 -24 17 -42Q2 -38 0 -18Z', '#2E8B4A'),
  drawPath('M0 -18Q-10 -36 0 -52Q10 -36 0 -18Z', '#45A160'),
  drawPath('M-12 -18H12L8 0H-8Z', '#C8683A'),
  drawRectangle(-14, -22, 28, 6, '#DD7F4B', 2),
].join('');

export const FLIES = [
  drawStroke('M-26 0q-7 -8 0 -16t0 -16M0 -6q-7 -8 0 -16t0 -16M26 0q-7 -8 0 -16t0 -16', '#7C8A45AA', 2.5),
  drawStroke('M-40 -22h1M14 -36h1M42 -14h1', '#2B2B2B', 4),
  drawStroke('M-42 -26l2 2l3 -2M12 -40l2 2l3 -2M40 -18l2 2l3 -2', '#FFFFFF', 1.6),
].join('');

export function drawDoor(color: string): string {
  return [
    drawPath('M-33 0V-68a33 33 0 0 1 66 0V0Z', '#FFF6E5'),
    drawPath('M-26 0V-68a26 26 0 0 1 52 0V0Z', color),
    drawStroke('M0 -93V-1', '#00000040', 1.5),
    drawStroke('M-6 -44h0.1M6 -44h0.1', '#F5C84B', 4.5),
  ].join('');
}

export function drawBin(color: string): string {
  return [
    drawEllipse(0, 0, 22, 4, SHADOW),
    drawPath('M-21 -50H21L16 0H-16Z', color),
    drawRectangle(-24, -57, 48, 9, color, 3),
    drawRectangle(-21, -48, 42, 3, SHADOW),
    drawStroke('M-9 -37L-7 -10M0 -37V-10M9 -37L7 -10', '#FFFFFF66', 2.5),
  ].join('');
}

export function drawSack(color: string): string {
  return [
    drawEllipse(0, 0, 24, 4, SHADOW),
    drawPath('M-4 -36Q-28 -22 -22 -5Q-20 1 0 1T22 -5Q28 -22 4 -36L10 -47L0 -43L-10 -47Z', color),
    drawStroke('M-9 -26Q-16 -19 -15 -10', '#FFFFFF44', 2.5),
    drawStroke('M-5 -36H5', '#F5C84B', 2.5),
  ].join('');
}

const LITTER_PIECES = [
  drawPath('M-9 -6L7 -9L10 4L-6 8Z', '#F6F3EC') + drawStroke('M-4 -2L5 -4M-3 2L4 0', '#B9B4A8', 1),
  drawRectangle(-11, -4, 18, 8, '#5BA7DE', 3) + drawRectangle(6, -2, 6, 4, '#1565C0', 1),
  drawRectangle(-8, -6, 16, 12, '#DC5147', 1) + drawEllipse(0, 0, 4, 3, '#FFE08A'),
  drawPath('M-10 0Q0 -10 11 0Q0 9 -10 0Z', '#7FA046') + drawStroke('M-12 0H7', '#55702C', 1),
  drawPath('M-10 -4Q0 12 11 -4Q0 3 -10 -4Z', '#F5C84B'),
  drawPath('M-6 -6H6L4 6H-4Z', '#E58B4E'),
];

const GOLDEN_ANGLE_RADIANS = 2.39996;

/** Spreads `pieceCount` pieces evenly over an ellipse around the origin. */
export function drawLitter(pieceCount: number, radiusX: number, radiusY: number): string {
  return Array.from({ length: pieceCount }, (_, index) => {
    const radiusFraction = Math.sqrt((index + 0.5) / pieceCount);
    const x = Math.cos(index * GOLDEN_ANGLE_RADIANS) * radiusFraction * radiusX;
    const y = Math.sin(index * GOLDEN_ANGLE_RADIANS) * radiusFraction * radiusY;
    return drawGroup({ x, y, rotationDegrees: index * 47 }, LITTER_PIECES[index % LITTER_PIECES.length] ?? '');
  }).join('');
}

export const WASTE_HEAP = [
  drawEllipse(0, 0, 78, 9, SHADOW),
  drawPath('M-72 0Q-60 -26 -36 -30Q-22 -52 4 -48Q30 -50 42 -28Q64 -24 72 0Q0 12 -72 0Z', '#5E4A35'),
  drawGroup({ x: 0, y: -19 }, drawLitter(13, 52, 21)),
].join('');
