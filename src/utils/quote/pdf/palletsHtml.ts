import chunk from 'lodash/chunk';
import { palletsOfLine, sharingPlanOf, type PalletGroup } from '../../calculation/linePallets';
import { palletSizeLabel } from '../../catalog/pallet';
import type { Drawing } from '../../drawing/drawing';
import { drawPallet } from '../../drawing/drawPallet';
import { drawingToSvg } from '../../drawing/svg';
import type { Locale } from '../../locale/locale';
import { dotted, loadText } from '../../locale/phrases';
import { showSharedPallet } from '../sharedPallet';
import type { Quote } from '../quote';
import { html, type Markup } from './html';

const FIGURES_A_ROW = 4;
const STAGE_MM = 32;

interface Figure extends PalletGroup {
  drawing: Drawing;
  title: string;
  legend?: Markup[];
}

function figureHtml(figure: Figure, scale: number, locale: Locale): Markup {
  const { drawing, title, count, load, legend } = figure;
  const size = `width:${(drawing.width * scale).toFixed(1)}mm;height:${(drawing.height * scale).toFixed(1)}mm`;
  const group = locale.t('pallets.group', { pallets: count, count: load.blocks.length });
  return html`<figure>
    <div class="stage" style="height:${STAGE_MM}mm">
      <div style="${size}">${{ markup: drawingToSvg(drawing) }}</div>
    </div>
    <figcaption>
      <b>${title}</b>
      <p>${dotted(group, palletSizeLabel(load.size))}</p>
      <small>${loadText(locale, load)}</small>${legend}
    </figcaption>
  </figure>`;
}

/** Unbreakable rows outside any table, because iOS slices an image in a table at the page edge. */
function galleryHtml(heading: Markup, figures: Figure[], locale: Locale): Markup[] {
  const scale =
    STAGE_MM / Math.max(...figures.flatMap(({ drawing }) => [drawing.width, drawing.height]));
  return chunk(figures, FIGURES_A_ROW).map(
    (row, index) =>
      html`<div class="drawings whole">
        ${index === 0 && heading}
        <div class="row">${row.map((figure) => figureHtml(figure, scale, locale))}</div>
      </div>`,
  );
}

function sharingHtml({ lines, pallets }: Quote, locale: Locale): Markup[] {
  const { t } = locale;
  const { saved, shared, replaced } = sharingPlanOf(lines, pallets);
  const figures = shared.map((pallet) => {
    const { drawing, title, steps } = showSharedPallet(pallet, locale);
    const legend = steps.map(
      ({ swatch, text }) =>
        html`<small><span class="swatch" style="background:${swatch}"></span> ${text}</small>`,
    );
    return { ...pallet, drawing, title, legend };
  });
  const positions = replaced.map((index) => lines[index]?.position).join(', ');
  const heading = html`<h2>${t('pallets.save', { count: saved })}</h2>
    <small>${t('pallets.replaces', { lines: positions })} ${t('pallets.sharingNote')}</small>`;
  return galleryHtml(heading, figures, locale);
}

export function palletsHtml(quote: Quote, locale: Locale): Markup[] {
  const figures = quote.lines.flatMap((line) =>
    palletsOfLine(line, quote.pallets).map((group) => ({
      ...group,
      drawing: drawPallet(group.load),
      title: `${line.position}. ${line.product.name[locale.language]}`,
    })),
  );
  const heading = html`<h2>${locale.t('quote.layout')}</h2>`;
  return [...galleryHtml(heading, figures, locale), ...sharingHtml(quote, locale)];
}
