import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBarInset } from '../components/common/pageInsets';
import { TabBar, useTabBarInset } from '../components/navigation/TabBar';
import { screenLayout } from './Scene';

const Tab = createBottomTabNavigator();

export function Tabs({ bar, tabs }) {
  function drawBar({ state, navigation }) {
    function select(name) {
      const route = state.routes.find((each) => each.name === name);
      if (route) navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name, route?.params);
    }
    return <TabBar tabs={bar} current={state.routes[state.index].name} onSelect={select} />;
  }

  return (
    <TabBarInset value={useTabBarInset()}>
      <Tab.Navigator tabBar={drawBar} screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name, component, options }) => (
          <Tab.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Tab.Navigator>
    </TabBarInset>
  );
}
