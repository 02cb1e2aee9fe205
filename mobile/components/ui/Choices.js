import { View } from 'react-native';
import { Icon } from './Icon';
import { Menu, MenuRow } from './Rows';

/** One choice from a list. Each option is `{id}` and the props of a MenuRow. */
export function Choices({ label, options, chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Menu>
        {options.map(({ id, ...row }) => (
          <MenuRow
            key={id}
            role="radio"
            aria-label={row.title}
            aria-checked={id === chosen}
            right={
              <Icon
                name={id === chosen ? 'check-circle' : 'circle'}
                size={22}
                color={id === chosen ? 'primary' : 'outline'}
              />
            }
            onPress={() => onChoose(id)}
            {...row}
          />
        ))}
      </Menu>
    </View>
  );
}
