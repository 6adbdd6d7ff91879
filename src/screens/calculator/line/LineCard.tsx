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
  /** Given to the line that was just added. */
  onReveal?: (event: LayoutChangeEvent) => void;
}

// The parts take plain values where they can, so that a keystroke renders only what it changes.
export const LineCard = memo(function LineCard(props: Props): ReactElement {
  const { worked, priced, show, onReveal } = props;
  if (worked.status === 'discontinued') return <DiscontinuedLine line={worked.line} />;

  const { line, product } = worked;
  const { id } = line;
  return (
    <Card onLayout={onReveal} testID="line">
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
