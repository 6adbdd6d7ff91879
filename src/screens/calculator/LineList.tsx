import { useNavigationState } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { layout } from '../../components/layout';
import { FormPage } from '../../components/FormPage';
import { space } from '../../components/theme';
import { useGrowingCount } from '../../components/useGrowingCount';
import { selectDraft, selectWorkedLines } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { BelowLines } from './BelowLines';
import type { ShowDialog } from './dialogs';
import { LineCard } from './line/LineCard';
import { OlderPricesBanner } from './OlderPricesBanner';
import { useEmptiedLines } from './useEmptiedLines';

/** From the bottom of a quantity field to the bottom of its piece count. */
const FIELD_TO_RESULT = 150;

interface CardsProps {
  page: RefObject<KeyboardAwareScrollViewRef | null>;
  scrollY: RefObject<number>;
  show: ShowDialog;
}

function Cards({ page, scrollY, show }: CardsProps): ReactElement {
  const lines = useAppSelector(selectWorkedLines);
  const priced = useAppSelector(selectIsWarehouse);
  const newLineId = useAppSelector((state) => state.newLineId);
  const tab = useNavigationState(({ routes, index }) => routes[index]?.name);
  const [emptied, onHeight] = useEmptiedLines(lines, tab, scrollY);
  const count = Math.max(
    useGrowingCount(lines.length, 1, tab === 'Calculator' ? 1 : 0),
    lines.findIndex(({ line }) => line.id === newLineId) + 1,
  );

  const revealed = useRef<string | null>(null);
  const reveal = useCallback(
    (y: number) => {
      if (revealed.current === newLineId) return;
      revealed.current = newLineId;
      page.current?.scrollTo({ y: y - space.xs, animated: false });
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
        emptyHeight={emptied.find(({ id }) => id === worked.line.id)?.height}
        onHeight={onHeight}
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
  const scrollY = useRef(0);
  const draftId = useAppSelector((state) => selectDraft(state).id);
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [draftId]);
  return (
    <FormPage
      ref={page}
      onScroll={({ nativeEvent }) => {
        scrollY.current = nativeEvent.contentOffset.y;
      }}
      roomBelowField={FIELD_TO_RESULT}
      contentContainerStyle={layout.longList}
    >
      <OlderPricesBanner />
      <Cards key={draftId} page={page} scrollY={scrollY} show={show} />
    </FormPage>
  );
});
