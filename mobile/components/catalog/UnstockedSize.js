import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../localization/useTranslation';
import { useListSizesQuery } from '../../store/endpoints/catalog';
import { useListContainersQuery } from '../../store/endpoints/containers';
import { Button, Notice } from '../ui';

/** Names a size that has a price but no container, since customers are not offered it. */
export function UnstockedSize() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sizes } = useListSizesQuery();
  const { data: fleet } = useListContainersQuery();
  const isStocked = ({ id }) => fleet.items.some(({ sizeId, state }) => sizeId === id && state !== 'retired');
  const size = fleet && sizes?.find((one) => one.active && !isStocked(one));
  if (!size) return null;

  return (
    <Notice tone="warning" message={t('setup.pricing.noContainers', { size: size.label })}>
      <Button
        size="small"
        variant="outline"
        title={t('reports.fleet.add')}
        onPress={() => navigation.navigate('AddContainers', { sizeId: size.id })}
      />
    </Notice>
  );
}
