import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import WorkTabBar from '../../../components/organisms/WorkTabBar';
import { layout } from '../../../styles/layout';
import PhotosTab from '../Photos/PhotosTab';
import CheckedInBar from './CheckedInBar';
import ChecklistTab from './ChecklistTab';
import CheckOutBar from './CheckOutBar';

const Tabs = createBottomTabNavigator();

export default function WorkTabs({ visit, attendance }) {
  const { t } = useTranslation();
  const { checklist, photos } = visit;
  const done = checklist.filter((item) => item.done).length;
  const tabs = {
    Photos: { icon: faCamera, label: t('field.photos'), count: String(photos.length) },
    Checklist: { icon: faListCheck, label: t('field.checklist.title'), count: `${done}/${checklist.length}` },
  };

  const tabBar = ({ state, navigation }) => (
    <WorkTabBar tabs={tabs} current={state.routes[state.index].name} onChange={navigation.navigate}>
      <CheckOutBar visit={visit} />
    </WorkTabBar>
  );

  return (
    <View style={layout.page}>
      <CheckedInBar visit={visit} checkIn={attendance.checkIn} />
      <Tabs.Navigator
        tabBar={tabBar}
        backBehavior="none"
        screenOptions={{ headerShown: false, title: visit.site.name }}
      >
        <Tabs.Screen name="Photos">{() => <PhotosTab visitId={visit.id} />}</Tabs.Screen>
        <Tabs.Screen name="Checklist">{() => <ChecklistTab visit={visit} />}</Tabs.Screen>
      </Tabs.Navigator>
    </View>
  );
}
