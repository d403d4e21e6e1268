import type {Fact} from '@hotar/core';

import {type Html, html} from './html';
import type {MailBlock, MailContent} from './mailContent';
import {PALETTE} from './palette';

// Mail clients drop style sheets and flexbox, hence tables and inline styles.
const FONT = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const RULE = `1px solid ${PALETTE.border}`;
const BOX = 'margin:0 0 16px;padding:12px 16px;font-size:15px';
const STYLES = {
  body: `margin:0;padding:20px 8px;background:${PALETTE.background};color:${PALETTE.text};font:16px/1.5 ${FONT}`,
  column: 'max-width:620px;margin:0 auto;table-layout:fixed',
  brand: `padding:0 20px 12px;font-size:22px;font-weight:700;color:${PALETTE.brand}`,
  card: `padding:24px 20px 8px;background:${PALETTE.white};border:${RULE};border-radius:12px;overflow-wrap:break-word`,
  footer: `padding:16px 20px;font-size:13px;color:${PALETTE.mutedText}`,
  title: 'margin:0 0 16px;font-size:22px;line-height:1.3',
  heading: 'margin:28px 0 8px;font-size:17px',
  paragraph: 'margin:0 0 16px',
  finePrint: `margin:0 0 16px;font-size:13px;color:${PALETTE.mutedText}`,
  notice: `${BOX};background:${PALETTE.brandTint};border-radius:12px`,
  quote: `${BOX};background:${PALETTE.background};border-left:3px solid ${PALETTE.brand}`,
  buttonCell: `background:${PALETTE.brand};border-radius:12px`,
  button: `display:inline-block;padding:14px 24px;font-weight:600;color:${PALETTE.white};text-decoration:none`,
  facts: 'margin:0 0 16px;font-size:15px;table-layout:fixed',
  factLabel: `width:42%;padding:8px 12px 8px 0;border-bottom:${RULE};color:${PALETTE.mutedText};vertical-align:top`,
  factValue: `padding:8px 0;border-bottom:${RULE};font-weight:500;vertical-align:top`,
  table:
    'margin:0 0 16px;font-size:12px;text-align:right;font-variant-numeric:tabular-nums',
  tableHeader: `font-weight:600;background:${PALETTE.brandTint}`,
  image: `display:block;width:100%;box-sizing:border-box;margin:0 0 16px;border:${RULE};border-radius:12px`,
};

function renderLines(text: string): Html[] {
  return text
    .split(/\r\n|\r|\n/)
    .map((line, index) => (index === 0 ? html`${line}` : html`<br />${line}`));
}

function renderFact({label, value}: Fact): Html {
  return html`<tr>
    <td style="${STYLES.factLabel}">${label}</td>
    <td style="${STYLES.factValue}">${renderLines(value)}</td>
  </tr>`;
}

function renderTable(header: string[], rows: string[][]): Html {
  const renderRow = (cells: string[], index: number) =>
    html`<tr bgcolor="${index % 2 ? PALETTE.background : PALETTE.white}">
      ${cells.map(cell => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<div style="overflow-x:auto">
    <table width="100%" cellspacing="0" cellpadding="4" style="${STYLES.table}">
      <tr style="${STYLES.tableHeader}">
        ${header.map(label => html`<th scope="col" align="right">${label}</th>`)}
      </tr>
      ${rows.map(renderRow)}
    </table>
  </div>`;
}

function renderButton(label: string, url: string): Html {
  return html`<table
    role="presentation"
    cellspacing="0"
    cellpadding="0"
    style="${STYLES.paragraph}">
    <tr>
      <td style="${STYLES.buttonCell}">
        <a href="${url}" style="${STYLES.button}">${label}</a>
      </td>
    </tr>
  </table>`;
}

function renderBlock(block: MailBlock): Html {
  switch (block.type) {
    case 'heading':
      return html`<h2 style="${STYLES.heading}">${block.text}</h2>`;
    case 'paragraph':
    case 'finePrint':
    case 'notice':
    case 'quote':
      return html`<p style="${STYLES[block.type]}">
        ${renderLines(block.text)}
      </p>`;
    case 'button':
      return renderButton(block.label, block.url);
    case 'numberedList':
      return html`<ol style="${STYLES.paragraph};padding-left:24px">
        ${block.items.map(item => html`<li style="margin-bottom:6px">${item}</li>`)}
      </ol>`;
    case 'facts':
      return html`<table
        role="presentation"
        width="100%"
        cellspacing="0"
        style="${STYLES.facts}">
        ${block.facts.map(renderFact)}
      </table>`;
    case 'table':
      return renderTable(block.header, block.rows);
    case 'image':
      return html`<img
        src="cid:${block.cid}"
        alt="${block.description}"
        width="578"
        style="${STYLES.image}" />`;
  }
}

export function renderMailHtml(content: MailContent): string {
  return html`<!doctype html>
    <html lang="${content.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.subject}</title>
      </head>
      <body style="margin:0;background:${PALETTE.background}">
        <div style="${STYLES.body}">
          <table
            role="presentation"
            width="100%"
            cellspacing="0"
            cellpadding="0"
            style="${STYLES.column}">
            <tr>
              <td style="${STYLES.brand}">Hotar</td>
            </tr>
            <tr>
              <td style="${STYLES.card}">
                <h1 style="${STYLES.title}">${content.title}</h1>
                ${content.blocks.map(renderBlock)}
              </td>
            </tr>
            <tr>
              <td style="${STYLES.footer}">${content.footer}</td>
            </tr>
          </table>
        </div>
      </body>
    </html>`.markup;
}
