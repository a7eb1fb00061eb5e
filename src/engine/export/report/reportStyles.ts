/** The report leaves the app, so it carries its own copy of the light theme's colours. */
export const REPORT_STYLES = `
:root {
  color-scheme: light;
  --primary: #115ba1; --text: #3c3c3c; --secondary: #666; --line: #e6e6e6; --card: #f7fbff;
  --quiet: #dbe6f3; --pass: #2e7d32; --warn: #ff9800; --fail: #ce1c1c;
}
* { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body {
  max-width: 960px; margin: 0 auto; padding: 48px 32px; background: #fff; color: var(--text);
  font: 14px/1.5 Montserrat, system-ui, sans-serif;
  overflow-wrap: break-word;
}
header { padding-bottom: 20px; border-bottom: 2px solid var(--primary); }
h1, h2, h3 { line-height: 1.25; break-after: avoid; }
h1 { margin: 4px 0 8px; color: var(--primary); font-size: 2.2em; }
h2 { margin: 40px 0 16px; color: var(--primary); font-size: 1.45em; }
h3 { margin: 28px 0 8px; font-size: 1.1em; }
p { margin: 12px 0; color: var(--secondary); }
header p { margin: 0; }
small { display: block; color: var(--secondary); font-size: 0.86em; font-weight: 400; }
footer { margin-top: 48px; border-top: 1px solid var(--line); font-size: 0.86em; }
.document-type { font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }

dl, dd { margin: 0; }
.facts, .tiles { display: grid; margin: 16px 0; break-inside: avoid; }
.facts {
  grid-template-columns: repeat(auto-fill, minmax(min(180px, 44%), 1fr)); gap: 12px 24px; padding: 16px;
  border: 1px solid var(--line); border-radius: 12px; background: var(--card);
}
.facts dt { color: var(--secondary); font-size: 0.86em; }
.facts dd { font-weight: 600; }
.tiles { grid-template-columns: repeat(auto-fit, minmax(96px, 1fr)); gap: 8px; }
.tiles div {
  display: flex; flex-direction: column-reverse; padding: 12px 8px; border-radius: 6px;
  background: var(--primary); color: #fff; text-align: center;
}
.tiles dd { font-size: 1.6em; font-weight: 700; line-height: 1.2; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 8px 12px; border-bottom: 1px solid var(--line); text-align: left; }
th:first-child, td:first-child { padding-left: 0; }
th:last-child, td:last-child { padding-right: 0; }
th { border-color: var(--primary); color: var(--primary); font-size: 0.86em; vertical-align: bottom; }
td { vertical-align: top; white-space: pre-line; }
td:not(.numeric) { min-width: 8em; overflow-wrap: anywhere; }
th:first-child:nth-last-child(3) { width: 54%; }
td b { font-weight: 600; }
.numeric { font-variant-numeric: tabular-nums; text-align: right; }
td.numeric { white-space: nowrap; }
td.numeric small { white-space: normal; }
.bar { height: 10px; margin: 5px 0; border-radius: 5px; background: var(--quiet); }
.bar div { height: 100%; border-radius: 5px; background: var(--primary); }

.neutral { --state: var(--quiet); --on-state: var(--primary); }
.pass { --state: var(--pass); --on-state: #fff; }
.warn { --state: var(--warn); --on-state: #212121; }
.fail { --state: var(--fail); --on-state: #fff; }
.badge {
  display: inline-block; min-width: 56px; padding: 2px 10px; border-radius: 6px;
  background: var(--state); color: var(--on-state); font-size: 12px; font-weight: 700;
  text-align: center; vertical-align: middle; white-space: nowrap;
}
.notice {
  padding: 10px 16px; border: 1px solid var(--state); border-left-width: 6px; border-radius: 6px;
  color: var(--text); break-inside: avoid;
}
figure { margin: 16px 0; break-inside: avoid; }
img { display: block; width: 100%; border-radius: 12px; }

@media screen and (max-width: 720px) {
  body { padding: 24px 16px; }
  h1 { font-size: 1.8em; }
  .wide, .wide tbody { display: block; }
  .wide thead, .wide td:empty { display: none; }
  .wide tr {
    display: grid; grid-template-columns: 1fr 1fr; gap: 8px 12px; margin: 8px 0; padding: 12px 16px;
    border: 1px solid var(--line); border-radius: 12px; background: var(--card);
  }
  .wide td { min-width: 0; padding: 0; border: 0; text-align: left; white-space: pre-line; }
  .wide td:first-child { grid-column: 1 / -1; }
  .wide td + td::before {
    content: attr(data-header); display: block; color: var(--primary); font-size: 0.86em;
  }
}
@page {
  margin: 16mm 14mm;
  @bottom-right { content: counter(page) ' / ' counter(pages); color: #666; font: 8pt sans-serif; }
}
@media print {
  body { max-width: none; padding: 0; font-size: 9.5pt; }
  h2 { margin-top: 28px; }
  p:has(+ table) { break-after: avoid; }
  th, td { padding-block: 5px; }
  table:not(:has(tr:nth-child(8))) { break-inside: avoid; }
}
`;
