import { memo, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Card } from '../../../components/Card';
import type { WorkedLine } from '../../../utils/calculation/workedLine';
import type { ShowDialog } from '../dialogs';
import { DiscontinuedLine } from './DiscontinuedLine';
import { KeepPieces } from './KeepPieces';
import { LineHeader } from './LineHeader';
import { LineOptions } from './LineOptions';
import { LinePrice } from './LinePrice';
import { LineProblem } from './LineProblem';
import { LineResult } from './LineResult';
import { QuantityRow } from './QuantityRow';

interface Props {
  worked: WorkedLine;
  priced: boolean;
  show: ShowDialog;
  /** Makes it an empty card of this height. */
  emptyHeight?: number;
  onHeight(id: string, height: number): void;
  /** Given to the line that was just added. */
  onReveal?: (y: number) => void;
}

// The parts take plain values where they can, so that a keystroke renders only what it changes.
export const LineCard = memo(function LineCard(props: Props): ReactElement {
  const { worked, priced, show, emptyHeight, onHeight, onReveal } = props;
  if (worked.status === 'discontinued') return <DiscontinuedLine line={worked.line} />;

  const { line, product } = worked;
  const { id } = line;
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height === 0) return;
    onHeight(id, layout.height);
    onReveal?.(layout.y);
  }

  // Refilling the new line would focus it again.
  if (emptyHeight && !onReveal) {
    return <Card onLayout={onLayout} style={{ height: emptyHeight }} testID="line" />;
  }
  return (
    <Card onLayout={onLayout} testID="line">
      <LineHeader id={id} product={product} note={line.note} show={show} />
      <QuantityRow
        line={line}
        invalid={worked.status === 'invalid'}
        autoFocus={Boolean(onReveal) && !line.touched}
      />
      {worked.status === 'invalid' && <LineProblem worked={worked} />}
      {line.formerPieces !== null && <KeepPieces worked={worked} />}
      <LineOptions
        id={id}
        forPillars={product.kind === 'pillar'}
        measured={line.measurement !== null}
        wastePercent={line.unit === 'pallet' ? null : line.wastePercent}
        show={show}
      />
      <LineResult worked={worked} />
      {priced && <LinePrice worked={worked} show={show} />}
    </Card>
  );
});
