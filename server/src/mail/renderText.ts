import type {MailBlock, MailContent} from './mailContent';

function renderTable(rows: string[][]): string {
  const columnWidths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      columnWidths[index] = Math.max(columnWidths[index] ?? 0, cell.length);
    });
  }
  return rows
    .map(row =>
      row
        .map((cell, index) => cell.padStart(columnWidths[index] ?? 0))
        .join('  '),
    )
    .join('\n');
}

function renderBlock(block: MailBlock): string {
  switch (block.type) {
    case 'heading':
      return `${block.text}\n${'-'.repeat(block.text.length)}`;
    case 'paragraph':
    case 'finePrint':
    case 'notice':
      return block.text;
    case 'quote':
      return block.text.replace(/^/gm, '> ');
    case 'button':
      return `${block.label}:\n${block.url}`;
    case 'numberedList':
      return block.items
        .map((item, index) => `${index + 1}. ${item}`)
        .join('\n');
    case 'facts':
      return block.facts
        .map(({label, value}) => `${label}: ${value}`)
        .join('\n');
    case 'table':
      return renderTable([block.header, ...block.rows]);
    case 'image':
      return '';
  }
}

export function renderMailText({title, blocks, footer}: MailContent): string {
  const sections = [title, ...blocks.map(renderBlock), `-- \n${footer}`];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
