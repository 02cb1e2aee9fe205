// A kind of catalog item names its `table` and `schemas`, and turns a row into its `view`. It may also
// turn input into `columns`, `save` what lies outside its row, and `complete` its views from other tables.
import { Refusal } from '#domain/refusal.js';
import { feeType, size, wasteType } from '#domain/schemas/catalog.js';
import { poundsToTons, tonsToPounds } from '#domain/weight.js';

export const SIZES = {
  table: 'sizes',
  schemas: size,
  view: ({ label, basePriceCents, includedDays, extraDayCents, includedPounds, overagePerTonCents }) => ({
    label,
    basePriceCents,
    includedDays,
    extraDayCents,
    includedTons: poundsToTons(includedPounds),
    includedPounds,
    overagePerTonCents,
  }),
  columns: ({ includedTons, ...rest }) => ({
    ...rest,
    includedPounds: includedTons && tonsToPounds(includedTons),
  }),
};

export const WASTE_TYPES = {
  table: 'wasteTypes',
  schemas: wasteType,
  view: ({ name, surchargeCents, allowedSizeIds }) => ({
    name,
    surchargeCents,
    allowedSizeIds: JSON.parse(allowedSizeIds),
  }),
  columns: (given) => ({ ...given, allowedSizeIds: JSON.stringify(given.allowedSizeIds) }),
  async save({ db, business }, id, { allowedSizeIds = [] }) {
    const sizes = await db.selectFrom('sizes').select('id').where('businessId', '=', business.id).execute();
    if (allowedSizeIds.some((allowed) => !sizes.some((own) => own.id === allowed))) {
      throw new Refusal('size_unknown', { field: 'allowedSizeIds' });
    }
  },
};

export const FEE_TYPES = {
  table: 'feeTypes',
  schemas: feeType,
  view: ({ label, cents }) => ({ label, cents }),
};
