import type { Locale } from '../../locale/locale';
import { dotted } from '../../locale/phrases';
import type { Quote } from '../quote';
import { wordQuote, type Fact, type LineWording, type QuoteWording } from '../wording';
import { html, type Markup } from './html';
import { palletsHtml } from './palletsHtml';
import { stylesheet } from './stylesheet';

const small = (text: string | undefined): Markup => (text ? html`<small>${text}</small>` : html``);

function headerHtml(quote: Quote, { title, date }: QuoteWording, { t }: Locale): Markup {
  const parties = quote.role === 'warehouse' ? quote : null;
  return html`<header>
      <div>
        <p class="issuer">${parties?.businessName || 'Zidar'}</p>
        <p>${parties?.businessPhone}</p>
      </div>
      <div>
        <h1>${title}</h1>
        <p>${date}</p>
      </div>
    </header>
    ${parties?.clientLabel && html`<p class="client">${small(t('quote.client'))}<b>${parties.clientLabel}</b></p>`}`;
}

function lineHtml(line: LineWording): Markup {
  return html`<tr>
    <td>${line.position}</td>
    <td class="product">
      <b>${line.name}</b>
      <p>${line.note}</p>
      ${[line.dimensions, line.measures, line.waste].map(small)}
    </td>
    <td class="figure"><b>${line.pieces}</b></td>
    <td class="figure">${line.weight}</td>
    <td><span class="figure">${line.pallets}</span>${small(line.palletSplit)}</td>
    ${line.price && html`<td class="figure"><b>${line.price.value}</b>${small(line.price.each)}</td>`}
  </tr>`;
}

function factHtml({ label, value, detail, strong }: Fact): Markup {
  return html`<tr class="${strong && 'strong'}">
    <td>${label}</td>
    <td><b>${value}</b>${small(detail)}</td>
  </tr>`;
}

function sectionHtml({ title, facts, note }: QuoteWording['sections'][number]): Markup {
  return html`<section>
    <h2>${title}</h2>
    <table>
      ${facts.map(factHtml)}
    </table>
    ${small(note)}
  </section>`;
}

function omittedHtml(omitted: string[], { t }: Locale): Markup {
  return html`<div class="omitted whole">
    <b>${t('quote.omitted')}</b>${omitted.map((line) => html`<p>${line}</p>`)}
  </div>`;
}

/** The quote as an A4 document. */
export function quoteHtml(quote: Quote, locale: Locale): string {
  const { t, language } = locale;
  const wording = wordQuote(quote, locale);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${dotted(wording.title, wording.date)}</title>
        <style>
          ${stylesheet}
        </style>
      </head>
      <body>
        ${headerHtml(quote, wording, locale)}
        <table class="lines">
          <thead>
            <tr>
              <th>#</th>
              <th class="product">${t('quote.product')}</th>
              <th>${t('quote.pieces')}</th>
              <th>${t('quote.weight')}</th>
              <th>${t('quote.pallets')}</th>
              ${quote.role === 'warehouse' && html`<th>${t('quote.lineValue')}</th>`}
            </tr>
          </thead>
          <tbody>
            ${wording.lines.map(lineHtml)}
          </tbody>
        </table>
        ${wording.omitted.length > 0 && omittedHtml(wording.omitted, locale)}
        <div class="sections whole">${wording.sections.map(sectionHtml)}</div>
        ${palletsHtml(quote, locale)}
        <footer class="whole">
          ${small(dotted(t('quote.madeWith'), quote.sample && t('quote.sample')))}
        </footer>
      </body>
    </html>`.markup;
}
