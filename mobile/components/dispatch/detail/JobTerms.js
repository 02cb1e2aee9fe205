import { useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { Card, Section, Text } from '../../ui';

/** The text that was agreed at booking, whatever the business's terms say now. */
export function JobTerms({ terms }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!terms) return null;
  return (
    <Section
      title={t('dispatch.job.terms')}
      hint={t('dispatch.job.agreed', { time: format.dateTime(terms.agreedAt) })}
    >
      <Card>
        {Boolean(terms.text) && (
          <Text selectable variant="small">
            {terms.text}
          </Text>
        )}
        {Boolean(terms.bannedItems) && (
          <Text selectable variant="small">
            {t('dispatch.job.banned', { items: terms.bannedItems })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
