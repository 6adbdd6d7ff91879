import { memo, useCallback, useRef, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { shallowEqual } from 'react-redux';
import { ScrollPage } from '../../components/ScrollPage';
import { space } from '../../components/theme';
import { useGrowingCount } from '../../components/useGrowingCount';
import { selectLines } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { BelowLines } from './BelowLines';
import type { ShowDialog } from './dialogs';
import { LineCard } from './line/LineCard';
import { OlderPricesBanner } from './OlderPricesBanner';

/** From the bottom of a quantity field to the bottom of its piece count. */
const FIELD_TO_RESULT = 150;

export const LineList = memo(function LineList({ show }: { show: ShowDialog }): ReactElement {
  const ids = useAppSelector((state) => selectLines(state).map(({ id }) => id), shallowEqual);
  const newLineId = useAppSelector((state) => state.newLineId);
  const count = Math.max(useGrowingCount(ids.length, 2), ids.indexOf(newLineId ?? '') + 1);

  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const revealed = useRef<string | null>(null);
  const reveal = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (revealed.current === newLineId || layout.height === 0) return;
      revealed.current = newLineId;
      page.current?.scrollTo({ y: layout.y - space.xs, animated: false });
    },
    [newLineId],
  );

  return (
    <ScrollPage ref={page} roomBelowField={FIELD_TO_RESULT}>
      <OlderPricesBanner />
      {ids.slice(0, count).map((id) => (
        <LineCard key={id} id={id} show={show} onReveal={id === newLineId ? reveal : undefined} />
      ))}
      {count === ids.length && <BelowLines />}
    </ScrollPage>
  );
});
