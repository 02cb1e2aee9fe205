import { useSelector } from 'react-redux';
import { selectOnline } from '../store/slices/connectivity';
import { selectSession } from '../store/slices/session';

/** `{token, user, memberships, businessId, business, role, isStaff}`, also with no connection. */
export const useSession = () => useSelector(selectSession);

export const useOnline = () => useSelector(selectOnline);
