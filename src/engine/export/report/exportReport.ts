import type { JobContext } from '../../worker/jobContext';
import { escapeXml } from '../../xml/escapeXml';
import { writeChunks, type OutputChunks } from '../writeChunks';
import { renderBlock } from './renderBlock';
import type { Report } from './report';
import { REPORT_FONT_FACES } from './reportFonts';
import { REPORT_STYLES } from './reportStyles';

interface ReportExportInput {
  outputPath: string;
  report: Report;
}

/** The file runs no script and loads nothing, wherever it is opened. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

function renderOpening({ documentType, title, subtitle }: Report): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeXml(`${title} – ${documentType}`)}</title>
<style>${REPORT_FONT_FACES}${REPORT_STYLES}</style>
</head>
<body>
<header>
<p class="document-type">${escapeXml(documentType)}</p>
<h1>${escapeXml(title)}</h1>
<p>${escapeXml(subtitle)}</p>
</header>
<main>
`;
}

async function* renderReport(report: Report, context: JobContext): OutputChunks {
  yield renderOpening(report);
  for (const [index, section] of report.sections.entries()) {
    yield '<section>\n';
    if (section.title) yield `<h2>${escapeXml(section.title)}</h2>\n`;
    for (const block of section.blocks) yield* renderBlock(block, context);
    yield '</section>\n';
    context.reportProgress((index + 1) / report.sections.length);
  }
  yield `</main>\n<footer><p>${escapeXml(report.footer)}</p></footer>\n</body>\n</html>\n`;
}

/** Writes one self-contained HTML file. */
export async function exportReport(input: ReportExportInput, context: JobContext): Promise<void> {
  await writeChunks(context, input.outputPath, renderReport(input.report, context));
}
