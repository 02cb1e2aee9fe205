import { useState } from 'react';
import { timeOfDayText } from '#domain/typed.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetRulesQuery } from '../../store/endpoints/catalog';
import { QueryState } from '../common';
import { BusinessSheet } from '../setup/BusinessSheet';
import { Menu, MenuRow, Section, SkeletonCards } from '../ui';
import { BookingRulesSheet, TermsSheet } from './RuleSheets';
import { weekdayName, WorkingDaysSheet } from './WorkingDaysSheet';

function daysSummary({ dayStart, dayEnd, closedWeekdays }, { t, format }) {
  const hours = `${timeOfDayText(dayStart)} – ${timeOfDayText(dayEnd)}`;
  const days = closedWeekdays.map((weekday) => weekdayName(format, weekday)).join(', ');
  return `${hours} · ${days ? t('setup.days.closed', { days }) : t('setup.days.everyDay')}`;
}

const GROUPS = [
  {
    title: 'setup.rules.booking',
    icon: 'clock',
    Sheet: BookingRulesSheet,
    summary: (rules, { t }) =>
      t('setup.rules.summary', { hours: rules.minLeadHours, days: rules.maxRentalDays }),
  },
  { title: 'setup.days.title', icon: 'calendar', Sheet: WorkingDaysSheet, summary: daysSummary },
  {
    title: 'setup.rules.termsTitle',
    icon: 'file-text',
    Sheet: TermsSheet,
    summary: (rules, { t }) =>
      t(rules.terms || rules.bannedItems ? 'setup.rules.termsShown' : 'setup.rules.noTerms'),
  },
  {
    title: 'setup.business.details',
    icon: 'briefcase',
    Sheet: BusinessSheet,
    summary: (_rules, { t, business }) =>
      `${business.name} · ${t('setup.business.tax', { rate: business.taxRatePct })}`,
  },
];

export function RulesSection() {
  const { t } = useTranslation();
  const context = { t, format: useFormat(), business: useSession().business };
  const query = useGetRulesQuery();
  const [open, setOpen] = useState(null);
  return (
    <Section title={t('setup.rules.title')}>
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {(rules) => (
          <>
            <Menu>
              {GROUPS.map((group) => (
                <MenuRow
                  key={group.title}
                  icon={group.icon}
                  tone="info"
                  title={t(group.title)}
                  subtitle={group.summary(rules, context)}
                  onPress={() => setOpen(group)}
                />
              ))}
            </Menu>
            {open && <open.Sheet rules={rules} onClose={() => setOpen(null)} />}
          </>
        )}
      </QueryState>
    </Section>
  );
}
