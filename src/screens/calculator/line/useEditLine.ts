import { useCallback } from 'react';
import { changeLine } from '../../../store/draft/changeLine';
import { useAppDispatch } from '../../../store/hooks';
import type { LineEdit } from '../../../utils/calculation/editLine';

export function useEditLine(id: string): (edit: LineEdit) => boolean {
  const dispatch = useAppDispatch();
  return useCallback((edit) => dispatch(changeLine(id, edit)), [dispatch, id]);
}
