import { useState } from 'react';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { QueryState } from '../common';
import { IconButton, Menu, MenuRow, Pill, Section, SkeletonCards } from '../ui';
import { CatalogSheet } from './CatalogSheet';
import { KINDS } from './kinds';

/** Lists one kind of priced thing. A row opens its form. */
export function CatalogSection({ kind }) {
  const { t } = useTranslation();
  const { useList, icon } = KINDS[kind];
  const query = useList();
  const [editing, setEditing] = useState(null);
  const add = { label: t(`setup.${kind}.add`), onPress: () => setEditing({}) };
  const firstOne = (
    <Menu>
      <MenuRow
        icon={icon}
        tone="neutral"
        title={add.label}
        subtitle={t(`setup.${kind}.hint`)}
        onPress={add.onPress}
      />
    </Menu>
  );

  return (
    <Section
      title={t(`setup.${kind}.title`)}
      action={query.data?.length > 0 && <IconButton icon="plus" variant="soft" {...add} />}
    >
      <QueryState query={query} skeleton={<SkeletonCards count={1} />} empty={firstOne}>
        {(items) => (
          <Menu>
            {items.map((item) => (
              <ItemRow key={item.id} kind={kind} item={item} onPress={() => setEditing({ item })} />
            ))}
          </Menu>
        )}
      </QueryState>
      {editing && <CatalogSheet kind={kind} item={editing.item} onClose={() => setEditing(null)} />}
    </Section>
  );
}

function ItemRow({ kind, item, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, price, details } = KINDS[kind];
  const standing = item.active
    ? { value: price(item) ? format.money(price(item)) : undefined }
    : { tone: 'neutral', value: <Pill icon="slash" label={t('setup.pricing.off')} /> };
  return (
    <MenuRow
      icon={icon}
      title={item.label ?? item.name}
      subtitle={details(item, t).filter(Boolean).join(' · ')}
      onPress={onPress}
      {...standing}
    />
  );
}
