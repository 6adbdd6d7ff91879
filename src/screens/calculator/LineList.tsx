import { memo, useCallback, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { layout } from '../../components/layout';
import { FormPage } from '../../components/FormPage';
import { space } from '../../components/theme';
import { useIsScrolled } from '../../components/useIsScrolled';
import { selectDraft, selectWorkedLines } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { BelowLines } from './BelowLines';
import type { ShowDialog } from './dialogs';
import { LineCard } from './line/LineCard';
import { OlderPricesBanner } from './OlderPricesBanner';
import { useMountedCount } from './useMountedCount';

/** From the bottom of a quantity field to the bottom of its piece count. */
const FIELD_TO_RESULT = 150;

interface CardsProps {
  page: RefObject<KeyboardAwareScrollViewRef | null>;
  scrolled: boolean;
  show: ShowDialog;
}

function Cards({ page, scrolled, show }: CardsProps): ReactElement {
  const lines = useAppSelector(selectWorkedLines);
  const priced = useAppSelector(selectIsWarehouse);
  const newLineId = useAppSelector((state) => state.newLineId);
  const count = Math.max(
    useMountedCount(lines.length, scrolled),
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
  const [scrolled, onScroll] = useIsScrolled();
  const draftId = useAppSelector((state) => selectDraft(state).id);
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [draftId]);
  return (
    <FormPage
      ref={page}
      onScroll={onScroll}
      roomBelowField={FIELD_TO_RESULT}
      contentContainerStyle={layout.longList}
    >
      <OlderPricesBanner />
      <Cards key={draftId} page={page} scrolled={scrolled} show={show} />
    </FormPage>
  );
});
