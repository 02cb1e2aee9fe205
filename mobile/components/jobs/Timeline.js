import { View } from 'react-native';
import TimelineList from 'react-native-timeline-flatlist';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles, useTheme } from '../../styles';
import { STATUS_LOOK } from '../common';
import { Photo } from '../photos';
import { Card, Icon, Stack, Text } from '../ui';

const MARKER = 28;
const LINE = 2;

const LOOK_OF_KIND = [
  [/problem|conflict|failed|stranded/, { icon: 'alert-triangle', tone: 'danger' }],
  [/refund|released/, { icon: 'rotate-ccw', tone: 'neutral' }],
  [/pay|paid|charge|fee|discount/, { icon: 'dollar-sign', tone: 'neutral' }],
  [/weigh|ticket/, { icon: 'weight', tone: 'neutral' }],
  [/resched|extend|pickup|late/, { icon: 'calendar', tone: 'neutral' }],
  [/swap/, { icon: 'repeat', tone: 'neutral' }],
];

export function lookOf({ kind, fromStatus, toStatus }) {
  const own = LOOK_OF_KIND.find(([kinds]) => kinds.test(kind))?.[1];
  return own ?? (fromStatus === toStatus ? { icon: 'edit-3', tone: 'neutral' } : STATUS_LOOK[toStatus]);
}

/** What has happened to a job, newest first, with notes and photos. */
export function Timeline({ job }) {
  const { colors } = useTheme();
  const styles = useStyles();
  // The list keeps the render functions that it was first given, so each event carries all that they need.
  const events = job.events.map((event, index) => ({ ...event, last: index === 0 })).reverse();
  return (
    <Card testID="timeline">
      {/* The list makes its detail column one button, which would swallow the photos' own. So that column
          draws only the line, and each event goes in the column meant for times. */}
      <TimelineList
        data={events}
        isUsingFlatlist={false}
        columnFormat="single-column-right"
        lineColor={colors.border}
        lineWidth={LINE}
        renderCircle={(event) => <Marker {...lookOf(event)} />}
        renderDetail={() => null}
        renderTime={(event) => <Entry {...event} />}
        style={styles.natural}
        rowContainerStyle={styles.natural}
        eventContainerStyle={[styles.natural, styles.line]}
        detailContainerStyle={styles.hidden}
      />
    </Card>
  );
}

function Marker({ icon, tone }) {
  const { ink, fill } = useTheme().tones[tone];
  return (
    <View style={[useStyles().marker, { backgroundColor: fill }]}>
      <Icon name={icon} size={15} color={ink} />
    </View>
  );
}

function Entry({ text, note, photoId, actorName, at, last }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { isStaff } = useSession();
  return (
    <Stack flex gap="xs" style={[styles.entry, !last && styles.spaced]}>
      <Text variant="strong">{text}</Text>
      {Boolean(note) && <Text variant="small">{note}</Text>}
      <Text variant="small" color="quiet">
        {[format.dateTime(at), isStaff && actorName].filter(Boolean).join(' · ')}
      </Text>
      {Boolean(photoId) && <Photo id={photoId} label={t('orders.photoOf', { event: text })} size={88} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  natural: { flex: 0, flexBasis: 'auto' },
  line: { marginLeft: (MARKER - LINE) / 2, marginRight: MARKER / 2 + space.ms, paddingRight: 0 },
  hidden: { display: 'none' },
  marker: {
    position: 'absolute',
    left: 0,
    width: MARKER,
    height: MARKER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  entry: { paddingTop: 3 },
  spaced: { paddingBottom: space.md },
}));
