import { useState } from 'react';
import { customerForm } from '#domain/schemas/customers.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useUnlinkCustomerMutation, useUpdateCustomerMutation } from '../../store/endpoints/customers';
import { breakEmails } from '../common/breakEmails';
import { FormSheet } from '../common/FormSheet';
import { ConfirmSheet, Field, Menu, MenuRow, ToggleRow } from '../ui';
import { Figures } from './Figures';

/** A customer's balance, contact details, tax exemption and link to an account. */
export function CustomerProfile({ customer, onUnlinked }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [update] = useUpdateCustomerMutation();
  const [editing, setEditing] = useState(false);
  const [unlinking, setUnlinking] = useState(null);
  const { id, phone, email, balanceCents, refundDueCents } = customer;

  async function change(fields) {
    const { error } = await update({ id, ...fields });
    if (error) toast.error(error.message);
  }

  const figures = [
    {
      label: t('dispatch.money.balance'),
      value: format.money(balanceCents),
      color: balanceCents > 0 ? 'warning' : 'text',
    },
    refundDueCents > 0 && {
      label: t('paymentState.refund_due'),
      value: format.money(refundDueCents),
      color: 'warning',
    },
    { label: t('dispatch.customers.jobCount'), value: customer.jobCount },
  ];
  return (
    <>
      <Figures figures={figures.filter(Boolean)} />
      <Menu>
        <MenuRow
          icon="user"
          title={t('dispatch.customers.details')}
          subtitle={breakEmails([phone && format.phone(phone), email].filter(Boolean).join('\n'))}
          onPress={() => setEditing(true)}
        />
        <ToggleRow
          icon="percent"
          title={t('dispatch.customers.taxExempt')}
          subtitle={t('dispatch.customers.taxExemptHint')}
          value={customer.taxExempt}
          onChange={(taxExempt) => change({ taxExempt })}
        />
        {customer.links.map((link) => (
          <MenuRow
            key={link.id}
            icon="link"
            tone="info"
            title={t('dispatch.customers.linked', { account: customer.accountName })}
            subtitle={t('dispatch.customers.linkedHint', {
              name: link.name,
              phone: format.phone(link.phone),
            })}
            onPress={() => setUnlinking(link)}
          />
        ))}
        {customer.linkBlocked && (
          <MenuRow
            icon="link"
            tone="neutral"
            title={t('dispatch.customers.allowLink')}
            subtitle={t('dispatch.customers.allowLinkHint')}
            onPress={() => change({ linkBlocked: false })}
          />
        )}
      </Menu>
      {editing && <EditSheet customer={customer} onClose={() => setEditing(false)} />}
      {unlinking && (
        <UnlinkSheet
          link={unlinking}
          account={customer.accountName}
          onDone={onUnlinked}
          onClose={() => setUnlinking(null)}
        />
      )}
    </>
  );
}

function EditSheet({ customer: { id, name, phone, email }, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [update] = useUpdateCustomerMutation();
  return (
    <FormSheet
      title={t('dispatch.customers.details')}
      schema={customerForm}
      initial={{ name, phone: phone ? format.phone(phone) : '', email: email ?? '' }}
      save={(changes) => update({ id, ...changes })}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <Field kind="name" autoComplete="off" label={t('dispatch.customers.name')} {...field('name')} />
          <Field kind="phone" autoComplete="off" label={t('dispatch.customers.phone')} {...field('phone')} />
          <Field
            kind="email"
            autoComplete="off"
            label={t('dispatch.customers.email')}
            hint={t('dispatch.customers.emailHint')}
            {...field('email')}
          />
        </>
      )}
    </FormSheet>
  );
}

function UnlinkSheet({ link, account, onDone, onClose }) {
  const { t } = useTranslation();
  const [unlink, { isLoading, error }] = useUnlinkCustomerMutation();
  async function confirm() {
    const { data } = await unlink(link.id);
    if (!data) return;
    onClose();
    onDone(data);
  }
  return (
    <ConfirmSheet
      danger
      title={t('dispatch.customers.unlinkTitle')}
      message={t('dispatch.customers.unlinkMessage', { account, name: link.name })}
      confirmLabel={t('dispatch.customers.unlink')}
      busy={isLoading}
      error={error?.message}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
