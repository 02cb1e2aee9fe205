import { CatalogSection } from '../../components/catalog/CatalogSection';
import { RulesSection } from '../../components/catalog/RulesSection';
import { UnstockedSize } from '../../components/catalog/UnstockedSize';
import { Screen } from '../../components/common';
import { useTranslation } from '../../localization/useTranslation';

export default function PricingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('setup.pricing.title')} subtitle={t('setup.pricing.keepPrices')}>
      <CatalogSection kind="size" />
      <UnstockedSize />
      <CatalogSection kind="wasteType" />
      <CatalogSection kind="zone" />
      <RulesSection />
      <CatalogSection kind="feeType" />
    </Screen>
  );
}
