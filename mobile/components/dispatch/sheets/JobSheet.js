import { useEffect } from 'react';
import { useTranslation } from '../../../localization/useTranslation';
import { toast } from '../../../services/toast';
import { useGetJobQuery } from '../../../store/endpoints/jobs';
import { CancelSheet, ExtendSheet, PaySheet, PickupSheet, SwapSheet } from '../../sheets';
import { ActionMenu } from './ActionMenu';
import { AcceptSheet, DeclineSheet } from './AnswerSheets';
import { ContainerSheet, DriverSheet } from './AssignSheets';
import { ApproveFeeSheet, FeeSheet, RejectFeeSheet, WaiveSheet, WeightSheet } from './ChargeSheets';
import { DetailsSheet } from './DetailsSheet';
import { MistakeSheet } from './MistakeSheet';
import { DiscountSheet, PaymentSheet, RefundSheet } from './MoneySheets';
import { PayLinkSheet } from './PayLinkSheet';
import { RescheduleSheet } from './RescheduleSheet';

const SHEETS = {
  menu: ActionMenu,
  accept: AcceptSheet,
  decline: DeclineSheet,
  driver: DriverSheet,
  container: ContainerSheet,
  reschedule: RescheduleSheet,
  details: DetailsSheet,
  extend: ExtendSheet,
  pickup: PickupSheet,
  swap: SwapSheet,
  cancel: CancelSheet,
  payment: PaymentSheet,
  card: PaySheet,
  payLink: PayLinkSheet,
  refund: RefundSheet,
  mistake: MistakeSheet,
  discount: DiscountSheet,
  fee: FeeSheet,
  approveFee: ApproveFeeSheet,
  rejectFee: RejectFeeSheet,
  weight: WeightSheet,
  waive: WaiveSheet,
};

/** One of staff's sheets, always on the job as it now stands. */
export function JobSheet({ name, job: { id }, props, onRun, onClose }) {
  const { t } = useTranslation();
  const { currentData: job, error } = useGetJobQuery(id);
  const failure = job ? undefined : error;
  useEffect(() => {
    if (!failure) return;
    toast.error(failure.message);
    onClose();
  }, [failure, onClose]);
  if (!job) return null;

  const Chosen = SHEETS[name];
  const subtitle = `#${job.number} · ${job.customerName} · ${t(`status.${job.status}`)}`;
  return <Chosen job={job} sheet={{ subtitle, onClose }} onRun={onRun} onClose={onClose} {...props} />;
}
