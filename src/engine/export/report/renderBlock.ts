import type { JobContext } from '../../worker/jobContext';
import { escapeXml } from '../../xml/escapeXml';
import { readRowPages } from '../rowPages';
import type { OutputChunks } from '../writeChunks';
import type { LabelledValue, ReportBlock, ReportCell, ReportColumn, ReportTable } from './report';

/** On a phone, each row of a table with more columns than this becomes a card. */
const MAX_NARROW_COLUMN_COUNT = 2;

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

function renderCell(cell: ReportCell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return escapeXml(cell);
  if (typeof cell === 'number') return NUMBER_FORMAT.format(cell);

  const text = escapeXml(cell.text);
  if ('state' in cell) return `<span class="badge ${cell.state}">${text}</span>`;
  if ('percent' in cell) {
    return `<div class="bar"><div style="width: ${cell.percent.toFixed(1)}%"></div></div><small>${text}</small>`;
  }
  return `<b>${text}</b><small>${escapeXml(cell.secondaryText ?? '')}</small>`;
}

function renderRow(tagName: 'th' | 'td', cells: ReportCell[], columns: ReportColumn[]): string {
  const elements = columns.map(({ header, isNumeric }, index) => {
    const attributes = `data-header="${escapeXml(header)}"${isNumeric ? ' class="numeric"' : ''}`;
    return `<${tagName} ${attributes}>${renderCell(cells[index])}</${tagName}>`;
  });
  return `<tr>${elements.join('')}</tr>\n`;
}

async function* renderTable({ columns, rows }: ReportTable, context: JobContext): OutputChunks {
  const headers = columns.map(({ header }) => header);
  const pages = Array.isArray(rows) ? [rows] : readRowPages<ReportCell[]>(context, rows.sourceName);
  const classAttribute = columns.length > MAX_NARROW_COLUMN_COUNT ? ' class="wide"' : '';
  yield `<table${classAttribute}><thead>${renderRow('th', headers, columns)}</thead><tbody>\n`;
  for await (const page of pages)
    yield page.map((cells) => renderRow('td', cells, columns)).join('');
  yield '</tbody></table>\n';
}

function renderLabelledValues(className: string, items: LabelledValue[]): string {
  const elements = items.map(
    ({ label, value }) => `<div><dt>${escapeXml(label)}</dt><dd>${escapeXml(value)}</dd></div>`,
  );
  return `<dl class="${className}">${elements.join('')}</dl>\n`;
}

export async function* renderBlock(block: ReportBlock, context: JobContext): OutputChunks {
  switch (block.kind) {
    case 'table':
      yield* renderTable(block, context);
      break;
    case 'heading':
      yield `<h3>${escapeXml(block.text)} ${renderCell(block.badge ?? null)}</h3>\n`;
      break;
    case 'paragraph':
      yield `<p>${escapeXml(block.text)}</p>\n`;
      break;
    case 'notice':
      yield `<p class="notice ${block.state}">${escapeXml(block.text)}</p>\n`;
      break;
    case 'facts':
      yield renderLabelledValues('facts', block.facts);
      break;
    case 'tiles':
      yield renderLabelledValues('tiles', block.tiles);
      break;
    case 'picture': {
      const source = escapeXml(`data:image/png;base64,${block.pngBase64}`);
      yield `<figure><img alt="${escapeXml(block.description)}" src="${source}"></figure>\n`;
    }
  }
}
