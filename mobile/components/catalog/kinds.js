import { feeTypeForm, sizeForm, wasteTypeForm, zoneForm } from '#domain/schemas/setup-forms.js';
import {
  useListFeeTypesQuery,
  useListSizesQuery,
  useListWasteTypesQuery,
  useListZonesQuery,
} from '../../store/endpoints/catalog';
import { dollarsText } from '../../utils/format';
import { FeeTypeFields, SizeFields, WasteTypeFields, ZoneFields } from './ItemFields';

const unlessZero = (cents) => (cents ? dollarsText(cents) : '');

/**
 * Each kind of thing that has a price: its list, its form (`blank`, or `typed(item)` for one that exists) and
 * its row (`price` and `details`).
 */
export const KINDS = {
  size: {
    icon: 'dumpster',
    useList: useListSizesQuery,
    schema: sizeForm,
    Fields: SizeFields,
    blank: {
      label: '',
      basePriceCents: '',
      includedDays: '7',
      extraDayCents: '',
      includedTons: '',
      overagePerTonCents: '',
    },
    typed: (size) => ({
      label: size.label,
      basePriceCents: dollarsText(size.basePriceCents),
      includedDays: String(size.includedDays),
      extraDayCents: unlessZero(size.extraDayCents),
      includedTons: String(size.includedTons),
      overagePerTonCents: unlessZero(size.overagePerTonCents),
    }),
    price: (size) => size.basePriceCents,
    details: (size, t) => [
      t('setup.size.days', { count: size.includedDays }),
      size.includedTons > 0 && t('setup.size.tons', { count: size.includedTons }),
    ],
  },
  wasteType: {
    icon: 'trash-2',
    useList: useListWasteTypesQuery,
    schema: wasteTypeForm,
    Fields: WasteTypeFields,
    blank: { name: '', surchargeCents: '', allowedSizeIds: [] },
    typed: ({ name, surchargeCents, allowedSizeIds }) => ({
      name,
      surchargeCents: unlessZero(surchargeCents),
      allowedSizeIds,
    }),
    price: (wasteType) => wasteType.surchargeCents,
    details: ({ allowedSizeIds: { length: count } }, t) => [
      count ? t('setup.wasteType.sizeCount', { count }) : t('setup.wasteType.everySize'),
    ],
  },
  zone: {
    icon: 'map',
    useList: useListZonesQuery,
    schema: zoneForm,
    Fields: ZoneFields,
    blank: { name: '', zips: '', feeCents: '', taxRatePct: '' },
    typed: (zone) => ({
      name: zone.name,
      zips: zone.zips.join(', '),
      feeCents: unlessZero(zone.feeCents),
      taxRatePct: String(zone.taxRatePct ?? ''),
    }),
    price: (zone) => zone.feeCents,
    details: ({ zips, taxRatePct: rate }, t) => [
      t('setup.zone.zipCount', { count: zips.length }),
      rate !== null && t('setup.business.tax', { rate }),
    ],
  },
  feeType: {
    icon: 'tag',
    useList: useListFeeTypesQuery,
    schema: feeTypeForm,
    Fields: FeeTypeFields,
    blank: { label: '', cents: '' },
    typed: ({ label, cents }) => ({ label, cents: dollarsText(cents) }),
    price: (feeType) => feeType.cents,
    details: () => [],
  },
};
