import { useTranslation } from '../../localization/useTranslation';
import { ZoneArea } from '../catalog/ItemFields';
import { Button, Card, Section } from '../ui';

export const BLANK_ZONE = { name: '', zips: '' };

/** Blank zones at the end are left out. The others keep their places, by which errors find them. */
export function filledZones(zones) {
  const filled = zones.map(({ name, zips }) => Boolean(name.trim() || zips.trim()));
  return zones.slice(0, filled.lastIndexOf(true) + 1);
}

export function FirstZones({ form }) {
  const { t } = useTranslation();
  const { zones } = form.values;
  const remove = (index) =>
    form.set(
      'zones',
      zones.filter((_zone, at) => at !== index),
    );
  return (
    <Section title={t('setup.zone.title')} hint={t('setup.zone.hint')}>
      {zones.map((_zone, index) => (
        <Card key={index}>
          <ZoneArea form={form} at={`zones.${index}.`} />
          {zones.length > 1 && (
            <Button
              variant="ghost"
              size="small"
              icon="trash-2"
              title={t('setup.zone.remove')}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      <Button
        variant="ghost"
        icon="plus"
        title={t('setup.zone.another')}
        onPress={() => form.set('zones', [...zones, { ...BLANK_ZONE }])}
      />
    </Section>
  );
}
