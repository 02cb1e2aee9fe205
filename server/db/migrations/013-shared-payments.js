// The numbers of the invoices that a payment went to, when there are several. Earlier payments didn't record them.
export async function up(db) {
  await db.schema.alterTable('payments').addColumn('invoiceNumbers', 'text').execute();
}
