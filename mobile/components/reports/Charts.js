import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { shortMoney } from '../../utils/chartScale';
import { BarChart } from './BarChart';

const ONE_DOLLAR = 100;

export function Charts({ analytics: { ordersByDay: days, revenueByWeek: weeks } }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Past a year, a month and a day no longer say which date is meant.
  const severalYears = days.length > 366;
  const onAxis = (day) => (severalYears ? format.day(day, 'MMM yyyy') : format.monthDay(day));
  const dayText = severalYears ? format.date : format.shortDay;
  const weekText = ({ from, to }) =>
    severalYears ? `${format.monthDay(from)} – ${format.date(to)}` : format.dayRange(from, to);

  return (
    <>
      <BarChart
        title={t('reports.analytics.ordersByDay')}
        values={days.map(({ orders }) => orders)}
        dateAt={(index) => onAxis(days[index].date)}
        describe={(index) =>
          `${dayText(days[index].date)}: ${t('reports.analytics.orderCount', { count: days[index].orders })}`
        }
      />
      <BarChart
        title={t('reports.analytics.revenueByWeek')}
        values={weeks.map(({ revenueCents }) => revenueCents)}
        dateAt={(index) => onAxis(weeks[index].from)}
        describe={(index) => `${weekText(weeks[index])}: ${format.money(weeks[index].revenueCents)}`}
        shorten={shortMoney}
        smallestStep={ONE_DOLLAR}
      />
    </>
  );
}
