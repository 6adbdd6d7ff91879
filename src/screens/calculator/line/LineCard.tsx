import { memo, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Card } from '../../../components/Card';
import { selectWorkedLine } from '../../../store/draft/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectIsWarehouse } from '../../../store/settings/selectors';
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
  id: string;
  show: ShowDialog;
  /** Given to the line that was just added. */
  onReveal?: (event: LayoutChangeEvent) => void;
}

// The parts take plain values where they can, so that a keystroke renders only what it changes.
export const LineCard = memo(function LineCard({ id, show, onReveal }: Props): ReactElement | null {
  const worked = useAppSelector((state) => selectWorkedLine(state, id));
  const isWarehouse = useAppSelector(selectIsWarehouse);
  if (!worked) return null;
  if (worked.status === 'discontinued') return <DiscontinuedLine line={worked.line} />;

  const { line, product } = worked;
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
      {isWarehouse && <LinePrice worked={worked} show={show} />}
    </Card>
  );
});
