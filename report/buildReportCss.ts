import { PAGE_MARGIN_PT, type PaperSize } from '@/constants/paperSizes';
import { alertColors, badgeColors, colors } from '@/constants/theme';

export function buildReportCss(paperSize: PaperSize): string {
  // Only iOS supports -webkit-touch-callout. It takes its margins from the print options, and must not get them twice.
  return `
@page { size: ${paperSize}; }
@supports not (-webkit-touch-callout: none) { @page { margin: ${PAGE_MARGIN_PT}pt; } }
@media screen { body { max-width: 700px; margin: 40px auto; } .materials, .calculation { margin-top: 64px; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 11px/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: ${colors.cardText}; overflow-wrap: break-word; -webkit-text-size-adjust: 100%; }
svg { display: block; width: 100%; }
section, header, footer, tr, .alert, .columns, .demand, .line, .unbroken { break-inside: avoid; }
.breakable { break-inside: auto; }
h2 { break-after: avoid; }
h3 { display: flex; justify-content: space-between; gap: 12px; padding-top: 3px; font-size: 1em; }
section { margin-top: 13px; }
h1 { font-size: 18px; line-height: 1.2; }
h2 { font-size: 1.1em; padding-bottom: 3px; margin-bottom: 3px; border-bottom: 2px solid ${colors.accent}; }
table { width: 100%; border-collapse: collapse; font: inherit; }
th, td { padding: 3.5px 0; border-bottom: 1px solid ${colors.cardDivider}; vertical-align: top; }
th { text-align: left; font-weight: 400; color: ${colors.cardTextSecondary}; }
td { text-align: right; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 12px; }
footer { margin-top: 13px; font-size: 10px; color: ${colors.cardTextSecondary}; }
.secondary { color: ${colors.cardTextSecondary}; }
.note { margin-top: 4px; font-size: 10px; font-weight: 400; color: ${colors.cardTextSecondary}; }
.logo { flex: none; width: 44px; }
.title { flex: 1; min-width: 0; }
.author { max-width: 32%; text-align: right; }
.columns { display: flex; gap: 28px; }
.columns > * { flex: 1; min-width: 0; }
.headlines { gap: 10px; }
.headline { padding: 1.1em 12px; border-radius: 10px; background: ${colors.cardField}; font-size: 0.9em; }
.headline.accent { background: ${colors.accent}; }
.headline b { font-size: 1.1em; }
.headline .figure { font-size: 2.4em; font-weight: 700; letter-spacing: -0.4px; }
.alert { margin-top: 5px; padding: 5px 10px; border-left: 4px solid; border-radius: 4px; font-size: 0.95em; }
.error { background: ${badgeColors.error.background}; color: ${badgeColors.error.text}; }
.warning { background: ${badgeColors.warning.background}; color: ${badgeColors.warning.text}; }
.success { background: ${badgeColors.success.background}; color: ${badgeColors.success.text}; }
.info { background: ${colors.cardField}; color: ${alertColors.info.background}; }
.request { margin-top: 8px; }
.schematic { max-width: 276px; margin: 4px auto 0; }
.details td { padding-left: 10px; font-weight: 700; }
.design-point th, .design-point td { padding: 5px 0; }
.swatch { display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 2px; }
.head-bar { margin: 8px 0 4px; }
.legend { display: flex; flex-wrap: wrap; align-items: center; gap: 0 10px; margin-top: 4px; font-size: 0.9em; color: ${colors.cardTextSecondary}; }
.legend span { display: flex; align-items: center; gap: 3px; }
.legend svg { width: 14px; }
.legend p { margin-left: auto; }
.instruction { padding: 3px 0; border-bottom: 1px solid ${colors.cardDivider}; }
.materials, .calculation { break-before: page; }
.line { display: flex; gap: 12px; padding: 4px 0; border-bottom: 1px solid ${colors.cardDivider}; }
.line-headings .line { border-bottom: 2px solid ${colors.accent}; font-weight: 700; }
.item { flex: 1; min-width: 0; }
.quantity, .price { flex: none; text-align: right; white-space: nowrap; }
.price { min-width: 96px; }
.badge { padding: 1px 5px; border-radius: 4px; font-size: 0.9em; white-space: nowrap; }
.totals { margin-top: 12px; }
.notes { white-space: pre-wrap; }
.strings { max-width: 220px; margin: 8px 0 4px; }
.calculation h1 { font-size: 15px; }
.monthly td { padding: 0 3px; font-size: 9.5px; white-space: nowrap; vertical-align: middle; }
.monthly .design-month { background: ${colors.selected}; font-weight: 700; }
.formula { text-align: left; }
sup { line-height: 0; }
.compact { font-size: 10.5px; line-height: 1.2; }
.compact h1 { font-size: 15px; }
.compact section, .compact footer { margin-top: 10px; }
.compact th, .compact td { padding-top: 1.5px; padding-bottom: 1.5px; }
.compact .design-point th, .compact .design-point td { padding: 3px 0; }
.compact .schematic { max-width: 256px; }
.dense { font-size: 9.5px; }
.dense .note { font-size: 9px; }
.dense th, .dense td { padding-top: 1px; padding-bottom: 1px; }
.dense .alert { margin-top: 3px; padding-top: 3px; padding-bottom: 3px; }
.dense .design-point th, .dense .design-point td { padding: 2px 0; }
.dense .schematic { max-width: 200px; }
`;
}
