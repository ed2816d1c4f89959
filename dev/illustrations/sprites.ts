import { drawEllipse, drawLine, drawPath, drawRectangle } from './shapes';

// Each sprite stands on its origin.

const SHADOW_COLOR = '#00000026';
const PAINT_COLOR = '#F5B514';
const FRAME_COLOR = '#2F3540';
const GLASS_COLOR = '#BFE0F2';

export const CLOUD = [
  drawRectangle(-60, -22, 130, 22, '#FFFFFF', 11),
  drawEllipse(-14, -24, 26, 22, '#FFFFFF'),
  drawEllipse(22, -20, 22, 16, '#FFFFFF'),
];

export const TREE = [
  drawEllipse(4, 0, 38, 6, SHADOW_COLOR),
  drawLine('M0 -2V-60M0 -34L16 -56', '#6B4A2F', 8),
  drawEllipse(-22, -66, 28, 23, '#3F7239'),
  drawEllipse(24, -70, 29, 25, '#3F7239'),
  drawEllipse(0, -90, 35, 30, '#4F8742'),
  drawEllipse(-10, -99, 18, 13, '#67A050'),
];

export const WORKER = [
  drawEllipse(0, 0, 16, 3, SHADOW_COLOR),
  drawLine('M-5 -3L-4 -32M6 -3L4 -32', '#33415C', 7),
  drawLine('M-10 -54L-15 -34M10 -54L17 -38', '#9A6642', 5),
  drawRectangle(-10, -59, 20, 30, '#F97316', 5),
  drawRectangle(-10, -43, 20, 4, '#FEF3C7'),
  drawEllipse(0, -66, 7, 8, '#9A6642'),
  drawPath('M-10 -68A10 10 0 0 1 10 -68Z', '#FDE047'),
];

export const ROLLER = [
  drawEllipse(0, 0, 66, 8, SHADOW_COLOR),
  drawRectangle(-30, -118, 60, 52, FRAME_COLOR, 5),
  drawRectangle(-24, -111, 48, 34, GLASS_COLOR, 3),
  drawRectangle(-37, -124, 74, 9, PAINT_COLOR, 4),
  drawRectangle(-45, -74, 90, 42, PAINT_COLOR, 7),
  drawEllipse(-31, -60, 5, 5, '#FFFBEB'),
  drawEllipse(31, -60, 5, 5, '#FFFBEB'),
  drawRectangle(-54, -44, 108, 44, '#6B7280', 9),
  drawRectangle(-54, -36, 108, 7, '#9CA3AF'),
  drawLine('M-57 -46V-20M57 -46V-20', '#D99A06', 7),
];

export const EXCAVATOR = [
  drawEllipse(0, 0, 80, 7, SHADOW_COLOR),
  drawLine('M20 -50L78 -128L138 -104', PAINT_COLOR, 15),
  drawLine('M138 -104L146 -44', '#D99A06', 10),
  drawPath('M154 -50Q166 -8 116 -14L138 -48Z', FRAME_COLOR),
  drawRectangle(-62, -24, 120, 24, FRAME_COLOR, 12),
  drawLine('M-48 -12H44', '#6B7280', 9),
  drawRectangle(-66, -60, 106, 34, PAINT_COLOR, 7),
  drawPath('M-22 -98H16L32 -58H-22Z', FRAME_COLOR),
  drawPath('M-16 -92H12L24 -63H-16Z', GLASS_COLOR),
];

export const CONE = [
  drawPath('M-3 -36H3L13 -3H-13Z', '#F9671B'),
  drawPath('M-6 -25H6L9 -16H-9Z', '#FFFFFF'),
  drawRectangle(-17, -4, 34, 5, FRAME_COLOR, 2),
];

export const GRAVEL_PILE = [
  drawEllipse(0, 0, 70, 6, SHADOW_COLOR),
  drawPath('M-66 0L-14 -46Q0 -56 14 -44L66 0Z', '#9AA0A8'),
  drawPath('M2 -51L14 -44L66 0H22Z', '#7E858F'),
];

export const KILOMETRE_STONE = [
  drawEllipse(3, 0, 28, 4, SHADOW_COLOR),
  drawRectangle(-19, -36, 38, 36, '#F8FAFC'),
  drawPath('M-19 -36A19 19 0 0 1 19 -36Z', PAINT_COLOR),
  drawLine('M-10 -24H10M-6 -13H6', FRAME_COLOR, 3),
];
