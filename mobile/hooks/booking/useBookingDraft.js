import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BLANK_DRAFT, draftChanged, draftCleared } from '../../store/slices/bookingDrafts';
import { useSession } from '../useSession';

/** This person's unfinished booking with this business. It is kept on the phone. */
export function useBookingDraft() {
  const dispatch = useDispatch();
  const { user, businessId } = useSession();
  const owner = `${user?.id}/${businessId}`;
  const saved = useSelector((state) => state.bookingDrafts.byOwner[owner]);
  return {
    draft: saved ?? BLANK_DRAFT,
    started: Boolean(saved),
    save: useCallback((changes) => dispatch(draftChanged({ owner, changes })), [dispatch, owner]),
    clear: useCallback(() => dispatch(draftCleared(owner)), [dispatch, owner]),
  };
}
