import { COLORS } from '@/constants/theme';

const colors = COLORS.light;
const FONT_FAMILY = 'Roboto, Helvetica, Arial, sans-serif';
const PAGE_FOOTER_TEXT = `font: 9px ${FONT_FAMILY}; color: ${colors.muted};`;

export const PDF_STYLES = `
  @page {
    margin: 40px 40px 52px;
    @bottom-left { content: 'Callworth · Unlogged calls'; ${PAGE_FOOTER_TEXT} }
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${PAGE_FOOTER_TEXT} }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 11px/1.45 ${FONT_FAMILY};
    color: ${colors.foreground};
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }

  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 12px;
    border-bottom: 3px solid ${colors.primary};
  }
  h1 { font-size: 24px; line-height: 1.25; }
  .dates { font-size: 13px; color: ${colors.muted}; }
  .origin { text-align: right; }
  .brand { font-size: 14px; font-weight: 700; color: ${colors['primary-text']}; }

  .cards { display: flex; margin: 16px 0; }
  .card { flex: 1; padding: 10px 12px; border: 1px solid ${colors.border}; border-radius: 10px; }
  .card + .card { margin-left: 8px; }
  .card dt { color: ${colors.muted}; }
  .card dd { font-size: 20px; font-weight: 700; }
  .card.main { background: ${colors['background-middle']}; color: ${colors['primary-text']}; }

  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  th, td { padding: 7px 8px; text-align: left; vertical-align: top; overflow-wrap: break-word; }
  th { background: ${colors.primary}; color: ${colors['on-primary']}; }
  td { border-bottom: 1px solid ${colors.border}; }
  tr:nth-child(even) td { background: ${colors.background}; }
  tr.total { break-before: avoid; }
  tr.total td { font-weight: 700; background: ${colors['background-middle']}; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  .strong { font-weight: 700; }
  .muted { font-size: 10px; color: ${colors.muted}; }
  .note { white-space: pre-wrap; }

  .badge { display: inline-block; padding: 1px 7px; border-radius: 8px; font-size: 10px; font-weight: 700; }
  .badge.pending { color: ${colors.warning}; background: ${colors['warning-fill']}; }
  .badge.not_billable { color: ${colors.foreground}; background: ${colors.border}; }
  .badge.suppressed { color: ${colors.muted}; background: ${colors['neutral-fill']}; }
`;
