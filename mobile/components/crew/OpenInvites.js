import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useListInvitesQuery, useWithdrawInviteMutation } from '../../store/endpoints/people';
import { IconButton, Menu, MenuRow, Row, Section } from '../ui';

export function OpenInvites({ onShare }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: invites = [] } = useListInvitesQuery();
  const [send, { isLoading }] = useWithdrawInviteMutation();
  if (invites.length === 0) return null;

  async function withdraw({ code }) {
    const { error } = await send(code);
    if (error) toast.error(error.message);
    else toast.success(t('setup.invites.withdrawn', { code }));
  }

  return (
    <Section title={t('setup.invites.title')} hint={t('setup.invites.hint')}>
      <Menu>
        {invites.map((invite) => (
          <MenuRow
            key={invite.code}
            title={invite.code}
            subtitle={t('setup.invites.until', {
              role: t(`auth.roles.${invite.role}`),
              time: format.dateTime(invite.expiresAt),
            })}
            right={
              <Row gap="xs">
                <IconButton
                  icon="share-2"
                  variant="soft"
                  label={t('setup.invites.share', { code: invite.code })}
                  onPress={() => onShare(invite)}
                />
                <IconButton
                  icon="trash-2"
                  label={t('setup.invites.withdraw', { code: invite.code })}
                  disabled={isLoading}
                  onPress={() => withdraw(invite)}
                />
              </Row>
            }
          />
        ))}
      </Menu>
    </Section>
  );
}
