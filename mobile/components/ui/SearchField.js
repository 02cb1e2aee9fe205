import { useTranslation } from '../../localization/useTranslation';
import { Field } from './Field';
import { IconButton } from './IconButton';

/** `label` is read aloud, and is the placeholder unless one is given. */
export function SearchField({ label, value, onChangeText, ...rest }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="x"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
      style={{ marginRight: -12 }}
    />
  );
  return (
    <Field
      icon="search"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      right={value ? clear : null}
      {...rest}
    />
  );
}
