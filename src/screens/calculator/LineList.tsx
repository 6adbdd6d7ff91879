import { useNavigationState } from '@react-navigation/native';
import { memo, useCallback, useRef, type ReactElement, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { layout } from '../../components/layout';
import { FormPage } from '../../components/FormPage';
import { space } from '../../components/theme';
import { useGrowingCount } from '../../components/useGrowingCount';
import { selectWorkedLines } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { BelowLines } from './BelowLines';
import type { ShowDialog } from './dialogs';
import { LineCard } from './line/LineCard';
import { OlderPricesBanner } from './OlderPricesBanner';

/** From the bottom of a quantity field to the bottom of its piece count. */
const FIELD_TO_RESULT = 150;

interface CardsProps {
  page: RefObject<KeyboardAwareScrollViewRef | null>;
  show: ShowDialog;
}

function Cards({ page, show }: CardsProps): ReactElement {
  const lines = useAppSelector(selectWorkedLines);
  const priced = useAppSelector(selectIsWarehouse);
  const newLineId = useAppSelector((state) => state.newLineId);
  const onItsTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Calculator');
  const count = Math.max(
    useGrowingCount(lines.length, 1, onItsTab ? 1 : 0),
    lines.findIndex(({ line }) => line.id === newLineId) + 1,
  );

  const revealed = useRef<string | null>(null);
  const reveal = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (revealed.current === newLineId || layout.height === 0) return;
      revealed.current = newLineId;
      page.current?.scrollTo({ y: layout.y - space.xs, animated: false });
    },
    [newLineId, page],
  );

  const cards = lines
    .slice(0, count)
    .map((worked) => (
      <LineCard
        key={worked.line.id}
        worked={worked}
        priced={priced}
        show={show}
        onReveal={worked.line.id === newLineId ? reveal : undefined}
      />
    ));
  return (
    <>
      {cards}
      {count === lines.length && <BelowLines />}
    </>
  );
}

export const LineList = memo(function LineList({ show }: { show: ShowDialog }): ReactElement {
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <FormPage ref={page} roomBelowField={FIELD_TO_RESULT} contentContainerStyle={layout.longList}>
      <OlderPricesBanner />
      <Cards page={page} show={show} />
    </FormPage>
  );
});
