import { useTranslation } from '../localization/useTranslation';
import { toast } from '../services/toast';
import { useCreateInviteMutation } from '../store/endpoints/people';
import { useSession } from './useSession';
import { useShare } from './useShare';

/** `invite(role)` makes an invite and opens the share sheet. `busy` is the role being invited. */
export function useInviteCrew() {
  const { t } = useTranslation();
  const { business } = useSession();
  const { share } = useShare();
  const [create, { isLoading, originalArgs }] = useCreateInviteMutation();

  const shareInvite = ({ role, link, code }) =>
    share(t(`setup.invites.message.${role}`, { business: business.name, link, code }));

  async function invite(role) {
    const { data, error } = await create(role);
    if (error) toast.error(error.message);
    else await shareInvite(data);
  }

  return { invite, shareInvite, busy: isLoading ? originalArgs : null };
}
