import { useTranslation } from '../../localization/useTranslation';
import { useSaveCatalogItemMutation } from '../../store/endpoints/catalog';
import { FormSheet } from '../common/FormSheet';
import { Menu, ToggleRow } from '../ui';
import { KINDS } from './kinds';

/**
 * Adds a size, wasteType, zone or feeType, or edits `item`.
 * @param brief leaves out what few businesses need
 */
export function CatalogSheet({ kind, item, brief, onClose }) {
  const { t } = useTranslation();
  const [save] = useSaveCatalogItemMutation();
  const { schema, blank, typed, Fields } = KINDS[kind];
  return (
    <FormSheet
      title={t(`setup.${kind}.${item ? 'edit' : 'add'}`)}
      subtitle={item && t('setup.pricing.keepPrices')}
      schema={schema}
      initial={item ? { ...typed(item), active: item.active } : blank}
      save={(body) => save({ kind, id: item?.id, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Fields form={form} brief={brief} />
          {item && (
            <Menu>
              <ToggleRow
                title={t('setup.pricing.inUse')}
                subtitle={t('setup.pricing.inUseHint')}
                value={form.values.active}
                onChange={(active) => form.set('active', active)}
              />
            </Menu>
          )}
        </>
      )}
    </FormSheet>
  );
}
