import type { ComplaintType } from '@/domain/complaints/complaint';

import { drawEllipse, drawGroup, drawPath, drawRectangle, drawStroke } from './shapes';
import {
  CLOUD,
  drawBin,
  drawDoor,
  drawLitter,
  drawSack,
  FLIES,
  POTTED_PLANT,
  TREE,
  WASTE_HEAP,
  WINDOW,
} from './sprites';

/** A picture is the `background` layers, then either the `dirty` or the `clean` ones. */
interface Scene {
  background: string[];
  dirty: string[];
  clean: string[];
}

const LANDSCAPE = [
  drawRectangle(0, 0, 400, 300, '#CFE8F5'),
  drawEllipse(300, 46, 22, 22, '#FFD45E'),
  drawGroup({ x: 100, y: 44 }, CLOUD),
  drawPath('M0 118Q60 70 140 108T290 100T400 104V300H0Z', '#B5D6BC'),
  drawRectangle(0, 140, 400, 160, '#DCC79F'),
].join('');

const drainage: Scene = {
  background: [
    drawRectangle(0, 0, 400, 150, '#E8C79A'),
    drawRectangle(0, 126, 400, 24, '#CF9F6A'),
    drawGroup({ x: 120, y: 96 }, WINDOW),
    drawGroup({ x: 276, y: 150, scale: 1.2 }, drawDoor('#3A7C96')),
    drawRectangle(0, 150, 400, 150, '#C2B094'),
    drawRectangle(228, 148, 96, 11, '#A7A39A', 2),
    drawPath('M0 204L400 178V246L0 282Z', '#93948F'),
    drawPath('M0 213L400 186V238L0 272Z', '#6D706C'),
  ],
  dirty: [
    drawPath('M0 217L400 189V238L0 272Z', '#47523A'),
    drawPath('M150 250Q130 284 200 284Q290 290 300 264Q332 250 300 238Z', '#47523A'),
    drawStroke('M30 244l40 -3M320 212l44 -3M206 272l48 -2', '#75824F', 3),
    drawGroup({ x: 186, y: 246, scale: 1.2 }, WASTE_HEAP),
    drawGroup({ x: 180, y: 180 }, FLIES),
  ],
  clean: [
    drawPath('M0 226L400 197V238L0 272Z', '#A5D5E6'),
    drawStroke('M30 246l50 -4M120 248l40 -3M180 228l56 -4M270 234l40 -3M330 214l44 -3', '#FFFFFF', 3),
    drawGroup({ x: 196, y: 166 }, POTTED_PLANT),
  ],
};

const doorToDoor: Scene = {
  background: [
    drawRectangle(0, 0, 400, 190, '#EDB9AC'),
    drawRectangle(0, 162, 400, 28, '#D28F80'),
    drawGroup({ x: 132, y: 190, scale: 1.5 }, drawDoor('#2F7F74')),
    drawGroup({ x: 280, y: 100, scale: 1.1 }, WINDOW),
    drawRectangle(0, 190, 400, 110, '#CDBA9B'),
    drawRectangle(72, 188, 120, 13, '#A7A39A', 2),
    drawGroup({ x: 244, y: 222, scale: 1.15 }, drawBin('#1F7A3A')),
    drawGroup({ x: 306, y: 222, scale: 1.15 }, drawBin('#1565C0')),
  ],
  dirty: [
    drawGroup({ x: 275, y: 151 }, drawLitter(12, 54, 8)),
    drawGroup({ x: 200, y: 244, scale: 1.3 }, drawSack('#37414B')),
    drawGroup({ x: 152, y: 252, scale: 1.05 }, drawSack('#A9814F')),
    drawGroup({ x: 250, y: 256 }, drawSack('#4E5A66')),
    drawGroup({ x: 200, y: 270 }, drawLitter(14, 140, 18)),
    drawGroup({ x: 230, y: 146, scale: 0.9 }, FLIES),
  ],
  clean: [
    drawEllipse(132, 244, 52, 19, '#FFF6E5'),
    drawEllipse(132, 244, 43, 15, '#DD7F4B'),
    drawPath('M94 244L120 239L132 231L144 239L170 244L144 249L132 257L120 249Z', '#FFD45E'),
    drawGroup({ x: 58, y: 214 }, POTTED_PLANT),
  ],
};

const sweeping: Scene = {
  background: [
    LANDSCAPE,
    drawPath('M176 140H224L392 300H8Z', '#A9A59D'),
    drawStroke('M176 141L8 300M224 141L392 300', '#F1EADB', 4),
    drawRectangle(24, 104, 104, 66, '#9CC3E4'),
    drawPath('M14 106L34 78H118L138 106Z', '#D5743A'),
    drawGroup({ x: 96, y: 170, scale: 0.52 }, drawDoor('#7A5233')),
    drawGroup({ x: 52, y: 148, scale: 0.52 }, WINDOW),
    drawGroup({ x: 262, y: 150, scale: 0.6 }, TREE),
    drawGroup({ x: 334, y: 196, scale: 1.25 }, TREE),
  ],
  dirty: [
    drawEllipse(160, 262, 84, 18, '#9A8664'),
    drawEllipse(196, 180, 34, 8, '#9A8664'),
    drawGroup({ x: 200, y: 180, scale: 0.55 }, drawLitter(8, 70, 24)),
    drawGroup({ x: 226, y: 228, scale: 0.8 }, WASTE_HEAP),
    drawGroup({ x: 196, y: 264, scale: 1.1 }, drawLitter(17, 116, 22)),
  ],
  clean: [
    drawPath('M199 150h2l1 16h-4ZM198 180h4l1 26h-6ZM196 226h8l2 44h-12Z', '#F1EADB'),
    drawGroup({ x: 72, y: 218, scale: 0.7 }, drawBin('#1F7A3A')),
  ],
};

const csc: Scene = {
  background: [
    LANDSCAPE,
    drawGroup({ x: 44, y: 186, scale: 1.2 }, TREE),
    drawRectangle(84, 76, 232, 126, '#F7E3B0'),
    drawRectangle(84, 182, 232, 20, '#DDB977'),
    drawRectangle(74, 68, 252, 14, '#C8683A', 3),
    drawRectangle(142, 40, 116, 36, '#1565C0', 5),
    drawStroke('M154 50h22v14h-22ZM160 69h10M188 53h58M188 64h38', '#FFFFFF', 3),
    drawGroup({ x: 200, y: 202 }, drawDoor('#3A7C96')),
    drawGroup({ x: 124, y: 162, scale: 0.9 }, WINDOW),
    drawGroup({ x: 276, y: 162, scale: 0.9 }, WINDOW),
    drawPath('M164 210H236L276 300H124Z', '#EFE2C6'),
    drawRectangle(154, 200, 92, 12, '#A7A39A', 2),
  ],
  dirty: [
    drawPath('M84 202V170q10 -10 18 4t18 0t20 8t20 20ZM316 202V166q-12 -4 -18 10t-22 2t-30 24Z', '#8A744E99'),
    drawPath('M70 256Q80 234 130 238T190 258Q180 280 124 278T70 256Z', '#5F6A48'),
    drawGroup({ x: 262, y: 250 }, WASTE_HEAP),
    drawGroup({ x: 170, y: 262 }, drawLitter(10, 96, 24)),
    drawGroup({ x: 262, y: 198, scale: 0.8 }, FLIES),
  ],
  clean: [
    drawGroup({ x: 134, y: 226 }, POTTED_PLANT),
    drawGroup({ x: 266, y: 226 }, POTTED_PLANT),
    drawGroup({ x: 318, y: 244, scale: 0.85 }, drawBin('#1F7A3A')),
  ],
};

const rrcDump: Scene = {
  background: [
    LANDSCAPE,
    drawGroup({ x: 366, y: 176, scale: 1.1 }, TREE),
    drawRectangle(80, 100, 240, 90, '#B8AE9C'),
    drawRectangle(80, 100, 240, 16, '#9C927F'),
    drawPath('M80 184H320L336 206H64Z', '#CFC8BA'),
    drawStroke('M80 102V196M160 102V196M240 102V196M320 102V196', '#5A6470', 6),
    drawPath('M56 104L84 62H316L344 104Z', '#2F7F74'),
    drawStroke('M116 66L102 100M158 66L151 100M200 66V100M242 66L249 100M284 66L298 100', '#5BA59A', 2),
  ],
  dirty: [
    drawGroup({ x: 130, y: 218, scale: 1.1 }, WASTE_HEAP),
    drawGroup({ x: 244, y: 250, scale: 1.45 }, WASTE_HEAP),
    drawGroup({ x: 104, y: 262, scale: 1.1 }, drawSack('#37414B')),
    drawGroup({ x: 200, y: 278 }, drawLitter(11, 150, 12)),
    drawGroup({ x: 230, y: 168 }, FLIES),
  ],
  clean: [
    drawGroup({ x: 120, y: 196 }, drawBin('#1F7A3A')),
    drawGroup({ x: 200, y: 196 }, drawBin('#1565C0')),
    drawGroup({ x: 280, y: 196 }, drawBin('#DC5147')),
    drawPath('M160 206H240L280 300H120Z', '#EFE2C6'),
    drawGroup({ x: 100, y: 262 }, POTTED_PLANT),
    drawGroup({ x: 300, y: 262 }, POTTED_PLANT),
  ],
};

export const SCENES: Record<ComplaintType, Scene> = { doorToDoor, sweeping, drainage, csc, rrcDump };
