import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Button, Card, Divider, Icon, MenuRow, Pill, Row, Stack, Text, Touchable } from '../ui';
import { ALERT_LOOK, alertText } from './alertLook';
import { JobButton } from './JobButton';

const SHOWN_AT_FIRST = 3;

/** The sheet that fixes a kind of alert, where one does. The others are settled on the job's screen. */
const FIX = {
  at_risk: 'reschedule',
  overdue: 'waive',
  unassigned: 'driver',
  weight_missing: 'weight',
  balance_due: 'payment',
  refund_due: 'refund',
};

/** The list that holds all of a kind. */
const VIEW = { overdue: 'due_pickup', unassigned: 'unassigned', balance_due: 'unpaid' };

export const AlertGroup = memo(function AlertGroup({ group: { kind, count, items }, onAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? items : items.slice(0, SHOWN_AT_FIRST);
  const showAll = () => (VIEW[kind] ? navigation.navigate('Jobs', { view: VIEW[kind] }) : setExpanded(true));
  const look = ALERT_LOOK[kind];

  return (
    <Card flush testID={`alerts-${kind}`}>
      <MenuRow
        {...look}
        title={t(`dispatch.alert.${kind}.title`)}
        right={<Pill tone={look.tone} label={String(count)} style={CENTRED} />}
      />
      {shown.map((item) => (
        <AlertRow key={item.key} kind={kind} item={item} onAction={onAction} />
      ))}
      {count > shown.length && !expanded && (
        <>
          <Divider />
          <Button
            size="small"
            variant="ghost"
            title={t('dispatch.home.showAll', { total: count })}
            onPress={showAll}
          />
        </>
      )}
    </Card>
  );
});

function AlertRow({ kind, item, onAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const job = { id: item.jobId };
  const fix = kind === 'overdue' && item.lateDays === 0 ? null : FIX[kind];

  return (
    <Row wrap style={styles.row}>
      <Touchable haptic="select" onPress={() => onAction('open', job)} style={styles.words}>
        <Stack flex gap={1}>
          <Text variant="label" numberOfLines={3}>{`#${item.number} · ${item.customerName}`}</Text>
          <Text variant="small" color="quiet" numberOfLines={4}>
            {alertText(t, kind, item)}
          </Text>
        </Stack>
        {!fix && <Icon name="chevron-right" color="quiet" />}
      </Touchable>
      {fix && (
        <JobButton
          variant="secondary"
          title={t(`dispatch.fix.${fix}`)}
          number={item.number}
          onPress={() => onAction(fix === 'waive' ? 'waiveNow' : fix, job)}
        />
      )}
    </Row>
  );
}

const CENTRED = { alignSelf: 'center' };

const useStyles = makeStyles(({ colors, space, size }) => ({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // A button that would leave the words less than this goes on the next line.
  words: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
}));
