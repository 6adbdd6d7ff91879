import type { ShippingFailure } from '../../services/shipping/types';
import { MAX_ADDRESS_LENGTH } from '../../utils/shipping/destination';
import { checkText, type TextProblem } from '../../utils/text/length';
import { deliveryEdited, inDraftOf } from '../draft/slice';
import type { AppThunk } from '../types';

export type EstimateFailure = ShippingFailure | { kind: TextProblem };

/** A cost is never shown beside an address that it was not worked out for. */
export const editAddress =
  (address: string): AppThunk =>
  (dispatch) => {
    dispatch(
      inDraftOf('customer', deliveryEdited({ address, destination: null, outdated: false })),
    );
  };

/**
 * Looks up the draft's address or, where that was ambiguous, the place picked for it, so that the
 * typed street and number stay. A failure is returned, and leaves the draft as it was.
 */
export const requestEstimate =
  (pickedPlace?: string): AppThunk<Promise<EstimateFailure | null>> =>
  async (dispatch, getState, { shipping, device }) => {
    if (!shipping) return { kind: 'noConnection' };
    const asked = getState().customerDraft.data;
    const address = pickedPlace ?? asked.delivery.address.trim();
    const problem = checkText(address, MAX_ADDRESS_LENGTH);
    if (problem) return { kind: problem };
    const result = await shipping.locate(address);

    const draft = getState().customerDraft.data;
    if (draft.id !== asked.id || draft.delivery.address !== asked.delivery.address) return null;
    if (result.kind !== 'found') return result;

    const destination = { ...result.destination, computedAt: device.now() };
    if (draft.lines === asked.lines) {
      dispatch(inDraftOf('customer', deliveryEdited({ destination, outdated: false })));
    } else if (!draft.delivery.destination) {
      dispatch(inDraftOf('customer', deliveryEdited({ outdated: true })));
    }
    return null;
  };
