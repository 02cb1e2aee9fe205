import { zone } from '#domain/schemas/catalog.js';
import { check } from '#domain/schemas/common.js';
import { withLeadingZeros } from '#domain/zip-list.js';
import { useTranslation } from '../../localization/useTranslation';
import { Button, Field, Stack } from '../ui';

const LONG_LIST = { maxHeight: 160 };

/** A pasted list of ZIPs. It counts them as they come, and offers to put back zeros that a spreadsheet dropped. */
export function ZipsField(field) {
  const { t } = useTranslation();
  const { value: zips, faults } = check(zone.fields.zips, field.value);
  const short = field.error && faults?.find(({ code }) => code === 'zip_short');
  return (
    <Stack gap="sm">
      <Field
        label={t('setup.zone.zips')}
        hint={zips ? t('setup.zone.zipCount', { count: zips.length }) : t('setup.zone.zipsHint')}
        multiline
        autoCorrect={false}
        // iOS's number pad has no comma or space.
        keyboardType="numbers-and-punctuation"
        inputStyle={LONG_LIST}
        {...field}
      />
      {Boolean(short) && (
        <Button
          variant="secondary"
          size="small"
          title={t('setup.zone.addZeros', short.params)}
          onPress={() => field.onChangeText(withLeadingZeros(field.value, short.params.typed))}
        />
      )}
    </Stack>
  );
}
