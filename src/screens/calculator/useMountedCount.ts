import { useNavigationState } from '@react-navigation/native';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useGrowingCount } from '../../components/useGrowingCount';

const SCREENFUL = 3;

/**
 * How many lines to mount. They are added only while the Calculator is on show. Behind the Orders
 * tab, an unscrolled list lets go of those out of sight, so that the next order opens sooner.
 */
export function useMountedCount(total: number, scrolled: boolean): number {
  const tab = useNavigationState(({ routes, index }) => routes[index]?.name);
  const letsGo = useAfterPaint(tab === 'Orders' && !scrolled);
  return useGrowingCount(
    letsGo ? Math.min(total, SCREENFUL) : total,
    1,
    tab === 'Calculator' ? 1 : 0,
  );
}
