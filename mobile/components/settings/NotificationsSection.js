import { useDispatch } from 'react-redux';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useUpdateMeMutation } from '../../store/endpoints/session';
import { notifyToggled } from '../../store/slices/session';
import { Menu, Section, ToggleRow } from '../ui';

const ICONS = { jobs: 'truck', payments: 'credit-card', reminders: 'bell' };

// Drivers are told nothing about money, and only customers are reminded of a pickup.
const TOPICS = { customer: ['jobs', 'payments', 'reminders'], driver: ['jobs'] };
const STAFF_TOPICS = ['jobs', 'payments'];

export function NotificationsSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user, role } = useSession();
  const [update] = useUpdateMeMutation();

  async function toggle(topic, on) {
    dispatch(notifyToggled({ [topic]: on }));
    const { error } = await update({ notify: { [topic]: on } });
    if (!error) return;
    dispatch(notifyToggled({ [topic]: !on }));
    toast.error(error.message);
  }

  return (
    <Section title={t('settings.notify.title')}>
      <Menu>
        {(TOPICS[role] ?? STAFF_TOPICS).map((topic) => (
          <ToggleRow
            key={topic}
            icon={ICONS[topic]}
            tone="warning"
            title={t(`settings.notify.${topic}.title`)}
            subtitle={t(`settings.notify.${topic}.hint`)}
            value={user.notify[topic]}
            onChange={(on) => toggle(topic, on)}
          />
        ))}
      </Menu>
    </Section>
  );
}
