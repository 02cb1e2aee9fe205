import { useFormat } from '../../hooks';
import { breakEmails } from '../common/breakEmails';
import { Photo } from '../photos';
import { Card, Divider, Notice, Pill, Row, Stack, Text, ValueRow } from '../ui';

const STAMP_LOOK = {
  paid: { tone: 'success', icon: 'check' },
  due: { tone: 'warning', icon: 'clock' },
  void: { tone: 'danger', icon: 'slash' },
  refunded: { tone: 'neutral', icon: 'rotate-ccw' },
};

/** An invoice, credit note or receipt, with the same words and figures as its PDF. */
export function DocumentView({ document }) {
  const { money } = useFormat();
  const { stamp, notes, business, customer, facts, lines, totals, standing, photo } = document;
  const amountRow = ({ label, cents, strong }, index) => (
    <ValueRow key={index} label={label} value={money(cents)} strong={strong} />
  );

  return (
    <>
      {notes.map((note) => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      <Card>
        <Party {...business} />
        <Row justify="space-between" wrap>
          <Text variant="hero">{money(document.totalCents)}</Text>
          {stamp && <Pill label={stamp.label} {...STAMP_LOOK[stamp.code]} style={CENTRED} />}
        </Row>
        <Divider />
        {lines.map(amountRow)}
        <Divider />
        {totals.map(amountRow)}
        {standing.length > 0 && <Divider />}
        {standing.map(amountRow)}
        {photo && <Photo id={photo.id} label={photo.caption} size={120} />}
      </Card>
      <Card>
        {customer && <Party {...customer} />}
        {customer && <Divider />}
        {facts.map(({ label, value }) => (
          <ValueRow key={label} wordy label={label} value={value} />
        ))}
      </Card>
    </>
  );
}

function Party({ heading, name, details }) {
  return (
    <Stack gap={2}>
      {Boolean(heading) && (
        <Text variant="caption" color="quiet">
          {heading}
        </Text>
      )}
      <Text variant="heading">{name}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="small" color="quiet">
          {breakEmails(detail)}
        </Text>
      ))}
    </Stack>
  );
}

const CENTRED = { alignSelf: 'center' };
