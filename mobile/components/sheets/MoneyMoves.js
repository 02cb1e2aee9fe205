import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Card, Divider, Icon, Row, Text, ValueRow } from '../ui';
import { linesTotal } from './moneyLabel';

const MOVES = ['chargeCents', 'holdCents', 'refundCents', 'releaseCents'];

/** What an action would charge, refund, hold or release, and what would then be owed. */
export function MoneyMoves({ preview, outcome, ...rest }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { isStaff } = useSession();
  const { lines, taxCents, balanceCents, refundCents, handBackCents } = preview;
  const moves = MOVES.filter((move) => preview[move] > 0);
  // Credits that add up to the refund read best without their minus signs.
  const sign = refundCents === -linesTotal(preview) ? -1 : 1;

  return (
    <Card aria-live="polite" {...rest}>
      {lines.map(({ label, cents }, index) => (
        <ValueRow key={index} label={label} value={money(sign * cents)} />
      ))}
      {taxCents !== 0 && <ValueRow label={t('payment.tax')} value={money(sign * taxCents)} />}
      {lines.length > 0 && moves.length === 0 && (
        <ValueRow strong label={t('payment.total')} value={money(linesTotal(preview))} />
      )}
      {lines.length > 0 && <Divider />}
      {moves.map((move) => (
        <ValueRow key={move} strong label={t(`sheets.money.${move}`)} value={money(preview[move])} />
      ))}
      {handBackCents > 0 && refundCents > handBackCents && (
        <ValueRow label={t('sheets.money.backToCard')} value={money(refundCents - handBackCents)} />
      )}
      {handBackCents > 0 && <ValueRow label={t('sheets.money.byHand')} value={money(handBackCents)} />}
      {moves.length === 0 && (
        <Row>
          <Icon name="check-circle" size={18} color="primary" />
          <Text>{outcome?.(preview) ?? t('sheets.money.nothing')}</Text>
        </Row>
      )}
      {balanceCents > 0 && <ValueRow label={t('sheets.money.owed')} value={money(balanceCents)} />}
      {balanceCents < 0 && (
        <ValueRow
          label={t(isStaff ? 'sheets.money.toHandBack' : 'sheets.money.owedToYou')}
          value={money(-balanceCents)}
        />
      )}
    </Card>
  );
}
