import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../localization/useTranslation';
import { languageChosen, selectPreferences, themeChosen } from '../../store/slices/preferences';
import { Section, Segmented } from '../ui';

const CHOICES = [
  { name: 'theme', values: ['system', 'light', 'dark'], chosen: themeChosen },
  { name: 'language', values: ['system', 'en', 'es'], chosen: languageChosen },
];

export function Preferences() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  return CHOICES.map(({ name, values, chosen }) => (
    <Section key={name} title={t(`settings.${name}.title`)}>
      <Segmented
        label={t(`settings.${name}.title`)}
        options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
        value={preferences[name]}
        onChange={(value) => dispatch(chosen(value))}
      />
    </Section>
  ));
}
