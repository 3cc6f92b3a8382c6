import { colors, tones } from '@/styles/tokens';

const toneRules = Object.entries(tones).map(
  ([tone, { text, background }]) => `.${tone} { color: ${text}; } .chip.${tone} { background: ${background}; }`,
);

export const REPORT_CSS = `
  header { display: flex; justify-content: space-between; gap: 8mm; padding-bottom: 3mm; border-bottom: 2pt solid ${colors.text}; }
  header > div { min-width: 0; }
  h1 { font-size: 20pt; }
  h2 { margin: 6mm 0 2mm; font-size: 13pt; break-after: avoid; }
  .subtitle { font-size: 12pt; }
  .brand { flex: none; padding-top: 2mm; text-align: right; }
  .muted { color: ${colors.secondaryText}; }
  .notice { margin-top: 4mm; }
  .facts { margin-top: 3mm; }
  .remarks { white-space: pre-wrap; }
  .columns { display: flex; align-items: flex-start; gap: 6mm; }
  .metrics { display: flex; gap: 4mm; margin-top: 5mm; }
  .metric { flex: 1; padding: 2mm 4mm; border: 1px solid ${colors.outline}; border-radius: 3mm; }
  .metric strong { display: block; font-size: 18pt; }
  .chip { display: inline-block; padding: 0 2.5mm; border-radius: 1.5mm; font-weight: bold; }
  table { width: 100%; border-collapse: collapse; margin-bottom: 2mm; }
  th, td { padding: 1.3mm 2.5mm; border-bottom: 1px solid ${colors.border}; text-align: right; white-space: nowrap; }
  th { background: ${tones.neutral.background}; }
  th:first-child, td:first-child { text-align: left; white-space: normal; overflow-wrap: anywhere; }
  tr, figure { break-inside: avoid; }
  figure { display: inline-block; width: 32.3%; margin: 0 0.5% 3mm; vertical-align: top; font-size: 9.5pt; }
  figure img { width: 100%; height: 43mm; object-fit: contain; border-radius: 2mm; background: ${colors.background}; }
  ${toneRules.join('\n')}
`;
